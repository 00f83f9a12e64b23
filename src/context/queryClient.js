import {
  QueryClient,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';

/** Queries whose key starts with this read the database, never the network. */
const LOCAL_QUERY_KEY = ['local'];

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: 1 },
      // An offline mutation fails with a message instead of waiting unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(LOCAL_QUERY_KEY, {
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  return queryClient;
}

/**
 * Returns a function that refetches the local queries. Calls that arrive
 * during a refetch coalesce into one more, so bulk writes do not pile up reads.
 */
function createLocalRefresher(queryClient) {
  const filters = { queryKey: LOCAL_QUERY_KEY };
  let isRefreshing = false;
  let isOutdated = false;

  return async function refreshLocalQueries() {
    isOutdated = true;
    if (isRefreshing) {
      return;
    }
    isRefreshing = true;
    while (isOutdated) {
      // A read already in flight may predate the write, so it needs a second pass.
      isOutdated = queryClient.isFetching({ ...filters, type: 'active' }) > 0;
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    }
    isRefreshing = false;
  };
}

/** Keeps `queryClient` in step with the services; returns a function that disconnects. */
export function connectQueryClient(queryClient, services, appState) {
  const { account, connectivity, database, session } = services;
  const refreshLocalQueries = createLocalRefresher(queryClient);
  onlineManager.setOnline(connectivity.store.getState().isOnline);

  const subscriptions = [
    database.subscribe(refreshLocalQueries),
    // The plan decides which journals are read-only.
    account.store.subscribe((state, previousState) => {
      if (state.account && state.account.plan !== previousState.account?.plan) {
        refreshLocalQueries();
      }
    }),
    // The cache holds decrypted text, which must not outlive the session.
    session.store.subscribe(({ status }) => {
      if (status !== 'signedIn') {
        queryClient.clear();
      }
    }),
    connectivity.store.subscribe(({ isOnline }) =>
      onlineManager.setOnline(isOnline),
    ),
    appState.subscribe(state => focusManager.setFocused(state === 'active')),
  ];

  return function disconnectQueryClient() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    queryClient.clear();
  };
}
