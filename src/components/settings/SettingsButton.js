import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../common';

export function SettingsButton() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={Settings}
      label={t('title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
