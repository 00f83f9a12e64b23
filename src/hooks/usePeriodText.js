import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/** Returns `getPeriodText(period)`. It omits the current year unless `hasYear`. */
export function usePeriodText() {
  const { formatDate, formatDateRange } = useFormatter();
  const currentYear = useToday().slice(0, 4);

  return function getPeriodText(
    { level, startDate, endDate },
    { hasYear = !endDate.startsWith(currentYear) } = {},
  ) {
    if (level === 'weekly') {
      return formatDateRange(startDate, endDate, { hasYear });
    }
    if (level === 'monthly') {
      return formatDate(startDate, hasYear ? 'monthYear' : 'month');
    }
    return formatDate(startDate, hasYear ? 'medium' : 'weekdayShort');
  };
}
