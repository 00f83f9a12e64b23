import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** These queries decrypt, so they rest while another screen autosaves on top. */
function useFocusedQuery(options) {
  return useQuery({ ...options, enabled: useIsFocused(), gcTime: 0 });
}

/** Resolves to null for a deleted summary. */
export function useSummaryQuery(summaryId) {
  const { summaries } = useServices();
  return useFocusedQuery({
    queryKey: ['local', 'summary', summaryId],
    queryFn: () => summaries.getSummary(summaryId),
  });
}

export function useSummaryGroupsQuery(journalId) {
  const { summaries } = useServices();
  return useFocusedQuery({
    queryKey: ['local', 'summaryGroups', journalId],
    queryFn: () => summaries.listSummaryGroups(journalId),
  });
}

export function useSummariesQuery(journalId, level) {
  const { summaries } = useServices();
  return useInfiniteQuery({
    queryKey: ['local', 'summaries', journalId, level],
    queryFn: ({ pageParam: cursor }) =>
      summaries.listSummaries({ journalId, level, cursor }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: useIsFocused(),
    gcTime: 0,
  });
}

export function useSummariesOnDateQuery(journalId, localDate) {
  const { summaries } = useServices();
  return useFocusedQuery({
    queryKey: ['local', 'summariesOnDate', journalId, localDate],
    queryFn: () => summaries.listSummariesOnDate(journalId, localDate),
    placeholderData: keepPreviousData,
  });
}

/** The first dates of the summarized periods of `level` that overlap `range`. */
export function useSummarizedDates(journalId, level, range) {
  const { summaries } = useServices();
  const query = useQuery({
    queryKey: ['local', 'summarizedPeriods', journalId, level, range],
    queryFn: () => summaries.listSummarizedPeriods(journalId, level, range),
  });
  return query.data?.map(period => period.startDate) ?? [];
}

/** Keeps the previous period's plan, as placeholder data, until this one loads. */
export function useSummaryPlanQuery(journalId, period) {
  const { summaryPlanner } = useServices();
  return useFocusedQuery({
    queryKey: ['local', 'summaryPlan', journalId, period],
    queryFn: () => summaryPlanner.planSummary(journalId, period),
    placeholderData: keepPreviousData,
  });
}

export function useSummaryOffers(journalId, today) {
  const { summaryPlanner } = useServices();
  const query = useFocusedQuery({
    queryKey: ['local', 'summaryOffers', journalId, today],
    queryFn: () => summaryPlanner.listOffers(journalId, today),
  });
  return query.data ?? [];
}
