import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useListFriendshipsQuery } from '../../data/friendships';
import { spacing } from '../../theme/dimensions';
import { FriendList } from './FriendList';
import { OwnShareList } from './OwnShareList';
import { RideFeed } from './RideFeed';
import { SearchResults } from './SearchResults';

const SECTIONS = ['feed', 'friends', 'shares'];
const MAX_SEARCH_LENGTH = 40;

/** The signed-in tab: a search field over its results, or else over one of three lists. */
export function FriendsContent() {
  const { t } = useTranslation();
  const friendships = useListFriendshipsQuery();
  const searchInputRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [section, setSection] = useState('feed');
  const handlePrefix = searchText.trim().replace(/^@/, '');

  const focusSearch = () => searchInputRef.current.focus();

  function renderList() {
    if (handlePrefix) {
      return <SearchResults handlePrefix={handlePrefix} friendships={friendships} />;
    }
    if (section === 'friends') {
      return <FriendList friendships={friendships} onFindFriend={focusSearch} />;
    }
    if (section === 'shares') {
      return <OwnShareList />;
    }
    return (
      <RideFeed
        friendships={friendships}
        onFindFriend={focusSearch}
        onShowRequests={() => setSection('friends')}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          ref={searchInputRef}
          label={t('social.friends.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!handlePrefix && (
          <SegmentedControl
            label={t('social.friends.sectionsLabel')}
            options={SECTIONS.map(value => ({
              value,
              label: t(`social.friends.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        )}
      </View>
      {renderList()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingVertical: 4, gap: spacing.cardGap },
});
