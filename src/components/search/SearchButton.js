import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../common';

export function SearchButton() {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={Search}
      label={t('title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
