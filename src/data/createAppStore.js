import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { analysisJobsSlice } from './analysisJobs';
import { localApi } from './localApi';
import { ridesSlice } from './rides';
import { serverApi } from './serverApi';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

/** Creates the Redux store. Thunks and endpoints receive `services` as their extra argument. */
export function createAppStore(services) {
  return configureStore({
    reducer: combineSlices(
      analysisJobsSlice,
      localApi,
      ridesSlice,
      serverApi,
      sessionSlice,
      settingsSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would walk every cached track point on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, serverApi.middleware),
  });
}

/** Drops the cached queries, and with them the timers that would keep the store in memory. */
export function clearCaches(store) {
  store.dispatch(localApi.util.resetApiState());
  store.dispatch(serverApi.util.resetApiState());
}
