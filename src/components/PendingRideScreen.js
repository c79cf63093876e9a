import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

/** What a ride screen shows until all of `queries` (results of the ride hooks) have their data. */
export function PendingRideScreen({ queries, ...screenProps }) {
  const { t } = useTranslation();
  const failedQueries = queries.filter(query => query.isError);
  return (
    <Screen {...screenProps}>
      {failedQueries.length > 0 ? (
        <ErrorState
          title={t('summary.readFailedTitle')}
          message={t('summary.readFailedMessage')}
          onRetry={() => failedQueries.forEach(query => query.refetch())}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
