import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

const NO_DATES = [];

/** `range` (`{startDate, endDate}`) is optional. */
export function useEntriesQuery(journalId, range) {
  const { entries } = useServices();
  return useInfiniteQuery({
    queryKey: ['local', 'entries', journalId, range],
    queryFn: ({ pageParam }) =>
      entries.listEntries({ journalId, ...range, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    // A refetch decrypts every loaded page: skip it while another screen autosaves on top.
    subscribed: useIsFocused(),
    gcTime: 60_000,
  });
}

/** Resolves to null for a deleted entry, and stays idle without `entryId`. */
export function useEntryQuery(entryId) {
  const { entries } = useServices();
  return useQuery({
    queryKey: ['local', 'entry', entryId],
    queryFn: () => entries.getEntry(entryId),
    enabled: Boolean(entryId),
    gcTime: 0,
  });
}

/** The local dates from `startDate` to `endDate` that have an entry. */
export function useActiveDates({ journalId, startDate, endDate }) {
  const { entries } = useServices();
  const query = useQuery({
    queryKey: ['local', 'activeDates', journalId, startDate, endDate],
    queryFn: () => entries.listActiveDates({ journalId, startDate, endDate }),
  });
  return query.data ?? NO_DATES;
}
