import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { useReminderSettings } from './useReminder';

/** The reminder's row in Settings. */
export function ReminderRow() {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const { formatClockTime } = useFormatter();
  const { isEnabled, time } = useReminderSettings();
  return (
    <ListRow
      icon={Bell}
      title={t('title')}
      value={isEnabled ? formatClockTime(time) : t('settings:off')}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
}
