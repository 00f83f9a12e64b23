import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useDismissibleNotice, useRecoveryRisk } from '../../hooks/useSync';
import { Banner } from '../common';

/** Says that losing this phone loses the journals; nothing when another has them. */
export function RecoveryWarning({ onDismiss }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const risk = useRecoveryRisk();
  return (
    risk && (
      <Banner
        icon={ShieldAlert}
        title={t(`recovery.${risk}.title`)}
        message={t(`recovery.${risk}.message`)}
        action={{
          label: t('recovery.backUp'),
          onPress: () => navigation.navigate('Backup'),
        }}
        onDismiss={onDismiss}
      />
    )
  );
}

/** Each of the two warnings can be dismissed once; Settings goes on showing it. */
export function DismissibleRecoveryWarning() {
  const notice = useDismissibleNotice(`recovery.${useRecoveryRisk()}`);
  return notice.isVisible && <RecoveryWarning onDismiss={notice.dismiss} />;
}
