import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useToday } from './useToday';

export function useLastEntryDateQuery(journalId) {
  const { calendar } = useServices();
  return useQuery({
    queryKey: ['local', 'lastEntryDate', journalId],
    queryFn: () => calendar.getLastEntryDate(journalId),
    gcTime: 0,
  });
}

/** The last date to offer: today, or that of an entry written further east. */
export function useMaxDate(journalId) {
  const today = useToday();
  const lastEntryDate = useLastEntryDateQuery(journalId).data;
  return lastEntryDate && lastEntryDate > today ? lastEntryDate : today;
}

export function useStreakDayCount() {
  const { calendar } = useServices();
  const today = useToday();
  const query = useQuery({
    queryKey: ['local', 'streak', today],
    queryFn: () => calendar.countStreakDays(today),
  });
  return query.data ?? 0;
}

export function useMemories() {
  const { calendar } = useServices();
  const today = useToday();
  const query = useQuery({
    queryKey: ['local', 'memories', today],
    queryFn: () => calendar.listMemories(today),
  });
  return query.data ?? [];
}
