import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { NoFriendsState } from './NoFriendsState';
import { RiderCard } from './RiderCard';
import { ServerList } from './ServerList';

const GROUP_NAMES = ['incoming', 'friends', 'outgoing'];

/** Requests to answer, friends and sent requests, each group under its header. */
export function FriendList({ friendships, onFindFriend }) {
  const { t } = useTranslation();
  const items = GROUP_NAMES.flatMap(groupName => {
    const group = friendships.data?.[groupName] ?? [];
    const title = t(`social.friends.groups.${groupName}`, { count: group.length });
    return group.length > 0 ? [{ id: groupName, title }, ...group] : [];
  });

  return (
    <ServerList
      queries={[friendships]}
      items={items}
      getItemType={item => item.relation ?? 'header'}
      renderItem={item =>
        item.relation ? (
          <RiderCard key={item.id} user={item.user} friendship={item} />
        ) : (
          <SectionHeader title={item.title} />
        )
      }
      emptyState={<NoFriendsState onFindFriend={onFindFriend} />}
    />
  );
}
