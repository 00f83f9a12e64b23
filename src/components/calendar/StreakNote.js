import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStreakDayCount } from '../../hooks/useCalendar';
import { StatusChip } from '../common';

const MIN_DAY_COUNT = 2;

/** Mentions a streak while it lasts, and says nothing when it ends. */
export function StreakNote() {
  const { t } = useTranslation('calendar');
  const dayCount = useStreakDayCount();
  if (dayCount < MIN_DAY_COUNT) {
    return null;
  }
  return (
    <StatusChip
      icon={Sprout}
      tone="success"
      label={t('streak', { count: dayCount })}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'center' } });
