import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useSearchUsersQuery } from '../../data/friendships';
import { spacing } from '../../theme/dimensions';
import { RiderCard } from './RiderCard';
import { ServerList } from './ServerList';

const SEARCH_DEBOUNCE_MS = 250;

/** The riders whose handle starts with `handlePrefix`, requested once typing pauses. */
export function SearchResults({ handlePrefix, friendships }) {
  const [debouncedPrefix, setDebouncedPrefix] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedPrefix(handlePrefix), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [handlePrefix]);

  return debouncedPrefix === null ? (
    <LoadingState />
  ) : (
    <MatchList handlePrefix={debouncedPrefix} friendships={friendships} />
  );
}

function MatchList({ handlePrefix, friendships }) {
  const { t } = useTranslation();
  const search = useSearchUsersQuery(handlePrefix);
  const allFriendships = Object.values(friendships.data ?? {}).flat();
  // The previous prefix's matches stay while the next load, but not in place of a failed search.
  const users = search.isError ? search.currentData : search.data;

  const renderUser = user => (
    <RiderCard
      key={user.id}
      user={user}
      friendship={allFriendships.find(friendship => friendship.user.id === user.id)}
    />
  );

  return (
    <ServerList
      queries={[search, friendships]}
      items={users ?? []}
      renderItem={renderUser}
      emptyState={
        search.currentData ? (
          <View style={styles.noMatch}>
            <Notice
              icon={SearchX}
              title={t('social.friends.noMatchTitle')}
              message={t('social.friends.noMatch', { text: handlePrefix })}
            />
          </View>
        ) : (
          <LoadingState />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: spacing.cardGap },
});
