import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { endSession, SERVER_TAGS, serverApi } from './serverApi';
import { useServices } from './ServicesContext';
import { useAccount } from './session';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

const TAGS_BY_EVENT_TYPE = {
  ready: SERVER_TAGS,
  friendships_changed: ['Friendships'],
  shared_rides_changed: ['SharedRides'],
};

/** Refreshes the server's data as it changes, while signed in, online and in the foreground. */
export function LiveUpdates() {
  const { apiClient } = useServices();
  const dispatch = useDispatch();
  const account = useAccount();
  const isOnline = useIsOnline(false);
  const isActive = useIsAppActive();

  useEffect(() => {
    if (!account || !isOnline || !isActive) {
      return undefined;
    }
    return apiClient.streamEvents({
      onEvent: type => dispatch(serverApi.util.invalidateTags(TAGS_BY_EVENT_TYPE[type] ?? [])),
      onUnauthorized: () => dispatch(endSession({ isExpired: true })),
    });
  }, [account, apiClient, dispatch, isActive, isOnline]);

  return null;
}
