import { createApi } from '@reduxjs/toolkit/query/react';
import { clearStoredAccount } from '../storage/accountStorage';
import { sessionSlice } from './session';

export const SERVER_TAGS = ['Account', 'Friendships', 'SharedRides'];

const MAX_PAGE_SIZE = 100;

/** Runs an endpoint's `query`, which is a function of the ApiClient. */
async function runServerQuery(callServer, { dispatch, extra: services }) {
  try {
    return { data: (await callServer(services.apiClient)) ?? null };
  } catch ({ kind = 'unexpected', status, code, field, message }) {
    if (kind === 'unauthorized') {
      await dispatch(endSession({ isExpired: true }));
    }
    return { error: { kind, status, code, field, message } };
  }
}

/** Caches what the server holds for the signed-in account. Errors have an ApiError's fields. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: runServerQuery,
  tagTypes: SERVER_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Signs out locally and drops the account's cached data. Rides are not touched. */
export const endSession =
  ({ isExpired }) =>
  async (dispatch, getState, services) => {
    if (getState().session.account) {
      dispatch(sessionSlice.actions.clearAccount({ isExpired }));
      dispatch(serverApi.util.resetApiState());
      await clearStoredAccount(services.keyValueStore);
    }
  };

/** Resolves to the items of every page of an ApiClient list method. */
export async function listAllPages(listPage) {
  const items = [];
  let cursor;
  do {
    const page = await listPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
