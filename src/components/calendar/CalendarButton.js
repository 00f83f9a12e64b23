import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../common';

export function CalendarButton({ journal }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={CalendarDays}
      label={t('title')}
      onPress={() => navigation.navigate('Calendar', { journalId: journal.id })}
    />
  );
}
