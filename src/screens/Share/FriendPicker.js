import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_RECIPIENT_COUNT = 100;
const MAX_VISIBLE_FRIEND_COUNT = 20;

/** Checkboxes for `users`. A long list shows its start and the selection, and has a search field. */
export function FriendPicker({ users, selectedIds, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');

  const isSearchable = users.length > MAX_VISIBLE_FRIEND_COUNT;
  const searchTerm = isSearchable ? searchText.trim().toLowerCase() : '';
  const visibleUsers = users
    .filter(({ handle }) => handle.toLowerCase().includes(searchTerm))
    .filter(({ id }, index) => index < MAX_VISIBLE_FRIEND_COUNT || selectedIds.includes(id));

  function renderUser({ id, handle }) {
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelected && selectedIds.length >= MAX_RECIPIENT_COUNT}
        leading={<Avatar handle={handle} />}
        title={handle}
        trailing={
          <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
          </View>
        }
        onPress={() =>
          onChange(isSelected ? selectedIds.filter(other => other !== id) : [...selectedIds, id])
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('sharing.share.chooseFriends')} />
      {isSearchable && (
        <SearchField
          label={t('sharing.share.searchFriends')}
          hint={t('sharing.share.searchHint', { count: users.length, limit: MAX_RECIPIENT_COUNT })}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ListGroup>
        {visibleUsers.map(renderUser)}
        {visibleUsers.length === 0 && (
          <ListRow
            icon={UserPlus}
            title={t('sharing.share.addFriend')}
            subtitle={t('sharing.share.addFriendHint')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Friends' })}
          />
        )}
      </ListGroup>
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  checkbox: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
