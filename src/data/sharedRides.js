import { doesTrackTouchCircle } from '../sharing/markCrossingLines';
import { buildSharedDisplayTrack, decodeSharedTrack } from '../sharing/sharedTrack';
import { updateRide } from './rides';
import { listAllPages, serverApi } from './serverApi';

// The stored display track is simplified, so it can miss a zone that the uploaded track touches.
const DISPLAY_TRACK_TOLERANCE_M = 500;

/** Resolves to null for a share that no longer exists. */
function ignoreNotFound(request) {
  return request.catch(error => (error.code === 'not_found' ? null : Promise.reject(error)));
}

const sharedRidesApi = serverApi.injectEndpoints({
  endpoints: builder => ({
    listFriendRides: builder.infiniteQuery({
      query:
        ({ pageParam }) =>
        apiClient =>
          apiClient.listFriendRides({ cursor: pageParam || undefined }),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
      providesTags: ['SharedRides'],
    }),
    /** A SharedRide whose `track` is decoded for RideMap. */
    getSharedRide: builder.query({
      query: id => apiClient => apiClient.getSharedRide(id),
      transformResponse: ride => ({ ...ride, track: buildSharedDisplayTrack(ride.track) }),
      providesTags: ['SharedRides'],
      keepUnusedDataFor: 0,
    }),
    listOwnShares: builder.query({
      query: () => apiClient => listAllPages(apiClient.listOwnSharedRides),
      providesTags: ['SharedRides'],
    }),
    createShare: builder.mutation({
      query: upload => apiClient => apiClient.createSharedRide(upload),
      invalidatesTags: ['SharedRides'],
    }),
    /** Deletes the account's shares among `shareIds` (null for all), and resolves to their ids. */
    deleteShares: builder.mutation({
      query: shareIds => async apiClient => {
        const shares = await listAllPages(apiClient.listOwnSharedRides);
        const ownIds = shares.map(({ id }) => id).filter(id => shareIds?.includes(id) ?? true);
        for (const id of ownIds) {
          await ignoreNotFound(apiClient.deleteSharedRide(id));
        }
        return ownIds;
      },
      invalidatesTags: ['SharedRides'],
    }),
    findSharesInCircle: builder.mutation({
      query:
        ({ circle, skippedIds }) =>
        async apiClient => {
          const shares = await listAllPages(apiClient.listOwnSharedRides);
          const matches = [];
          for (const share of shares.filter(({ id }) => !skippedIds.includes(id))) {
            const sharedRide = await ignoreNotFound(apiClient.getSharedRide(share.id));
            if (sharedRide && doesTrackTouchCircle(decodeSharedTrack(sharedRide.track), circle)) {
              matches.push(share);
            }
          }
          return matches;
        },
    }),
  }),
});

export const { useGetSharedRideQuery, useListFriendRidesInfiniteQuery, useListOwnSharesQuery } =
  sharedRidesApi;

const runMutation = (endpointName, argument) => dispatch =>
  dispatch(sharedRidesApi.endpoints[endpointName].initiate(argument, { track: false })).unwrap();

/**
 * Uploads a ride. The share's id is stored with the ride first, because an upload that times out
 * may still have arrived; so `ride.shareIds` can name shares that do not exist.
 * @param {import('../api/schema').components['schemas']['SharedRideUpload']} upload
 */
export const shareRide = (ride, upload) => async dispatch => {
  await dispatch(updateRide(ride.id, { shareIds: [...new Set([...ride.shareIds, upload.id])] }));
  await dispatch(runMutation('createShare', upload));
};

/** Withdraws the given shares, or with null every share of the account. */
export const withdrawShares = shareIds => async (dispatch, getState) => {
  const deletedIds = await dispatch(runMutation('deleteShares', shareIds));
  for (const ride of getState().rides) {
    const remainingIds = ride.shareIds.filter(id => !deletedIds.includes(id));
    if (remainingIds.length < ride.shareIds.length) {
      await dispatch(updateRide(ride.id, { shareIds: remainingIds }));
    }
  }
};

/** Whether a share of `ride` can touch `zone`, as far as the phone knows. */
async function canShareTouchZone(rideStore, ride, zone) {
  // A crop may be newer than the share, and a damaged ride may have no track to test.
  if (ride.crop || ride.state !== 'ready' || ride.isDamaged) {
    return true;
  }
  const { track } = await rideStore.readOverview(ride.id);
  const radiusM = zone.radiusM + DISPLAY_TRACK_TOLERANCE_M;
  return doesTrackTouchCircle(track, { ...zone, radiusM });
}

/**
 * Resolves to the account's shares whose uploaded track enters `zone`. The zone stays on the phone:
 * the tracks are downloaded. When the server cannot be asked, it rejects only if a ride on this
 * phone was shared and passes near the zone.
 */
export const findSharesInZone = zone => async (dispatch, getState, services) => {
  const skippedIds = [];
  let hasNearbyShare = false;
  for (const ride of getState().rides.filter(({ shareIds }) => shareIds.length > 0)) {
    if (await canShareTouchZone(services.rideStore, ride, zone)) {
      hasNearbyShare = true;
    } else {
      skippedIds.push(...ride.shareIds);
    }
  }
  return dispatch(runMutation('findSharesInCircle', { circle: zone, skippedIds })).catch(error =>
    hasNearbyShare ? Promise.reject(error) : [],
  );
};
