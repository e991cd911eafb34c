import { FailureMessage } from './FailureMessage';
import { StateMessage } from './StateMessage';

/** The loading or failed state of a query that has no data to show. */
export function PendingQuery({ query, loadingText }) {
  const { error, isFetching, refetch } = query;
  return error && !isFetching ? (
    <FailureMessage error={error} onRetry={refetch} />
  ) : (
    <StateMessage body={loadingText} />
  );
}
