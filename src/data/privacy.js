import { buildSharePreview } from '../sharing/buildSharePreview';
import { deletePrivacyZone, readPrivacy, savePrivacyZone } from '../storage/privacyStorage';
import { readTrimmingInput } from '../storage/readTrimmingInput';
import { localApi } from './localApi';
import { useSettings } from './settings';

const RECENT_RIDE_COUNT = 8;

async function readZones({ keyValueStore }) {
  const { zones } = await readPrivacy(keyValueStore);
  return zones.map(({ offset, ...zone }) => zone);
}

async function readRecentRoutes({ rideStore }) {
  const rides = (await rideStore.listRides()).filter(ride => ride.state === 'ready');
  const results = await Promise.allSettled(
    rides.slice(0, RECENT_RIDE_COUNT).map(async ({ id, name, startedAt }) => {
      const { ride, track } = await rideStore.readOverview(id);
      return { id, name, startedAt, track, startAt: ride.recordedStartAt };
    }),
  );
  // The tracks are only context, so an unreadable ride is left out.
  return results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

async function readSharePreview(services, rideId, name) {
  const ride = { ...(await services.rideStore.getRide(rideId)), name };
  const input = await readTrimmingInput(services, rideId);
  // Immer skips a frozen value; it would otherwise walk every point of the upload.
  return Object.freeze(await buildSharePreview({ ride, ...input }, yieldToEventLoop));
}

const privacyApi = localApi.enhanceEndpoints({ addTagTypes: ['PrivacyZones'] }).injectEndpoints({
  endpoints: builder => ({
    // Restoring a backup adds zones, and invalidates 'Rides'.
    listZones: builder.query({ query: () => readZones, providesTags: ['PrivacyZones', 'Rides'] }),
    listRecentRoutes: builder.query({ query: () => readRecentRoutes, providesTags: ['Rides'] }),
    getSharePreview: builder.query({
      query:
        ({ rideId, name }) =>
        services =>
          readSharePreview(services, rideId, name),
      providesTags: ['PrivacyZones'],
      keepUnusedDataFor: 0,
      structuralSharing: false,
    }),
    saveZone: builder.mutation({
      query: zone => services => savePrivacyZone(services.keyValueStore, zone),
      invalidatesTags: ['PrivacyZones'],
    }),
    deleteZone: builder.mutation({
      query: zoneId => services => deletePrivacyZone(services.keyValueStore, zoneId),
      invalidatesTags: ['PrivacyZones'],
    }),
  }),
});

export const {
  useDeleteZoneMutation,
  useListRecentRoutesQuery,
  useListZonesQuery,
  useSaveZoneMutation,
} = privacyApi;

/**
 * The ride's upload and its preview. `data` is undefined during a rebuild and after a failed one,
 * so an upload that was trimmed with older zones is never offered.
 */
export function useSharePreview({ id: rideId, name, analysisRevision }) {
  const { trimM } = useSettings();
  const { currentData, isError, isFetching, refetch } = privacyApi.useGetSharePreviewQuery(
    { rideId, name, analysisRevision, trimM },
    { refetchOnMountOrArgChange: true },
  );
  return { data: isError || isFetching ? undefined : currentData, isError, refetch };
}
