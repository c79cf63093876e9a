import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { ServerErrorNotice } from '../../components/ServerError';
import { useListFriendRidesInfiniteQuery } from '../../data/sharedRides';
import { spacing } from '../../theme/dimensions';
import { NoFriendsState } from './NoFriendsState';
import { RiderCard } from './RiderCard';
import { ServerList } from './ServerList';
import { SharedRideCard } from './SharedRideCard';

const MAX_SHOWN_REQUEST_COUNT = 2;

/** The rides that friends shared, a page at a time, under the newest friend requests. */
export function RideFeed({ friendships, onFindFriend, onShowRequests }) {
  const { t } = useTranslation();
  const feed = useListFriendRidesInfiniteQuery();
  const rides = useMemo(() => feed.data?.pages.flatMap(page => page.items) ?? [], [feed.data]);
  const { friends = [], incoming = [] } = friendships.data ?? {};

  function handleEndReached() {
    if (feed.hasNextPage && !feed.isFetching && !feed.isFetchNextPageError) {
      feed.fetchNextPage();
    }
  }

  const requests = (
    <>
      {incoming.slice(0, MAX_SHOWN_REQUEST_COUNT).map(friendship => (
        <RiderCard key={friendship.id} user={friendship.user} friendship={friendship} />
      ))}
      {incoming.length > MAX_SHOWN_REQUEST_COUNT && (
        <Button
          isCompact
          variant="plain"
          label={t('social.friends.allRequests', { count: incoming.length })}
          onPress={onShowRequests}
        />
      )}
    </>
  );

  return (
    <ServerList
      queries={[feed, friendships]}
      items={rides}
      renderItem={ride => <SharedRideCard sharedRide={ride} owner={ride.owner} />}
      header={requests}
      emptyState={
        friends.length === 0 ? (
          <NoFriendsState onFindFriend={onFindFriend} />
        ) : (
          <EmptyState
            icon={Route}
            title={t('social.feed.emptyTitle')}
            message={t('social.feed.empty')}
          />
        )
      }
      onEndReached={handleEndReached}
      ListFooterComponent={<NextPageStatus feed={feed} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function NextPageStatus({ feed }) {
  if (feed.isFetchNextPageError) {
    return <ServerErrorNotice error={feed.error} onRetry={feed.fetchNextPage} />;
  }
  return feed.isFetchingNextPage ? <LoadingState /> : null;
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.cardGap },
});
