import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common';

export function ReadOnlyBanner() {
  const { t } = useTranslation('journals');
  const navigation = useNavigation();
  return (
    <Banner
      tone="accent"
      icon={Lock}
      title={t('readOnly.label')}
      message={t('readOnly.message')}
      action={{
        label: t('common:seePlans'),
        onPress: () =>
          navigation.navigate('Paywall', { reason: 'journalLimit' }),
      }}
    />
  );
}
