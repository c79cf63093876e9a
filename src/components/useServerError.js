import { useIsOnline } from '../data/useIsOnline';
import { OFFLINE_ERROR } from './ServerError';

/** The error to show for server `queries`, or null. Being offline counts, even with cached data. */
export function useServerError(queries) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return OFFLINE_ERROR;
  }
  return queries.find(query => query.isError)?.error ?? null;
}
