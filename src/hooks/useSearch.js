import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { logError } from '../utils/logError';

/** Loads the search cache while the user is still typing the first word. */
export function useSearchPreload() {
  const { search } = useServices();
  useEffect(() => {
    const controller = new AbortController();
    search.preloadBlocks(controller.signal).catch(error => {
      if (error.code !== 'cancelled') {
        logError('preloadSearchBlocks', error);
      }
    });
    return () => controller.abort();
  }, [search]);
}

/** `data` is `{terms, matches}`, and grows while `isFetching`. */
export function useSearchQuery(query, journalId) {
  const { search } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['local', 'search', query, journalId];

  function findMatches({ signal }) {
    // After an edit the shown results stay, and keep their scroll position.
    const isRefetch = queryClient.getQueryData(queryKey) !== undefined;
    const onProgress = isRefetch
      ? undefined
      : results => queryClient.setQueryData(queryKey, results);
    return search.findMatches({ query, journalId, signal, onProgress });
  }

  return useQuery({
    queryKey,
    queryFn: findMatches,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // Comparing thousands of matches would take longer than finding them.
    structuralSharing: false,
    // Partial results must not pass for complete ones when the user returns.
    staleTime: 0,
    gcTime: 0,
  });
}
