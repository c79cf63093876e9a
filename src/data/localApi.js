import { createApi } from '@reduxjs/toolkit/query/react';

/** Runs an endpoint's `query`, which is a function of the services, and captures its failure. */
async function runLocalQuery(readData, { extra: services }) {
  try {
    return { data: (await readData(services)) ?? null };
  } catch (error) {
    return { error: { message: error.message, code: error.code } };
  }
}

/**
 * Caches what is read from the phone's storage. Features add endpoints with `injectEndpoints`.
 * The tag 'Rides' is invalidated whenever a ride is added, changed or deleted.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: runLocalQuery,
  tagTypes: ['Rides'],
  endpoints: () => ({}),
});
