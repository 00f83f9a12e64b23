import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The loading or error state of a react-query `query` that has no data yet. */
export function QueryFallback({ query, namespace }) {
  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        namespace={namespace}
        onRetry={query.refetch}
      />
    );
  }
  return <LoadingState />;
}
