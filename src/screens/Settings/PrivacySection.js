import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SwitchRow } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useSetting } from '../../hooks/useAppStores';
import { useEmailQuery } from '../Email/useEmail';
import { LockRow } from '../Lock/LockRow';

export function PrivacySection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { stats } = useServices();
  const isStatsEnabled = useSetting('statsEnabled');
  const statsChange = useActionMutation({ mutationFn: stats.setEnabled });
  const emailSettings = useEmailQuery().data;
  return (
    <ListGroup title={t('sections.privacy')} footnote={t('stats.footnote')}>
      <LockRow />
      {emailSettings?.isAvailable && (
        <ListRow
          icon={Mail}
          title={t('email:title')}
          value={t(emailSettings.address ? 'on' : 'off')}
          onPress={() => navigation.navigate('Email')}
        />
      )}
      <ListRow
        icon={ShieldCheck}
        title={t('privacy.open')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SwitchRow
        icon={ChartColumn}
        title={t('stats.title')}
        isOn={isStatsEnabled}
        onChange={statsChange.mutate}
      />
    </ListGroup>
  );
}
