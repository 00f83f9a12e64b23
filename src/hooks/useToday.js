import { useAdapters } from '../context/ServicesContext';
import { toLocalDate } from '../utils/localDate';
import { useNow } from './useNow';

/** Today's local date, which changes at midnight. */
export function useToday() {
  const { clock } = useAdapters();
  const now = useNow();
  return toLocalDate(now, clock.getUtcOffsetMinutes(now));
}
