import { listAllPages, serverApi } from './serverApi';

function groupFriendships(friendships) {
  const filterByRelation = relation => friendships.filter(item => item.relation === relation);
  return {
    friends: filterByRelation('friend').sort((a, b) => a.user.handle.localeCompare(b.user.handle)),
    incoming: filterByRelation('incoming'),
    outgoing: filterByRelation('outgoing'),
  };
}

/**
 * Applies a mutation's response to the cached list, so that its row changes without waiting for the
 * refetch. A deletion has no response, and its argument is the friendship's id.
 */
async function updateCachedFriendships(argument, { dispatch, queryFulfilled }) {
  const [{ value: result }] = await Promise.allSettled([queryFulfilled]);
  if (!result) {
    return;
  }
  const changedId = result.data?.id ?? argument;
  const replaceFriendship = groups => {
    const others = Object.values(groups)
      .flat()
      .filter(({ id }) => id !== changedId);
    return groupFriendships(result.data ? [result.data, ...others] : others);
  };
  dispatch(serverApi.util.updateQueryData('listFriendships', undefined, replaceFriendship));
}

const friendshipsApi = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** `{friends, incoming, outgoing}`: friends by handle, requests newest first. */
    listFriendships: builder.query({
      query: () => apiClient => listAllPages(apiClient.listFriendships),
      transformResponse: groupFriendships,
      providesTags: ['Friendships'],
    }),
    searchUsers: builder.query({
      query: handle => apiClient => apiClient.searchUsers(handle),
      transformResponse: ({ items }) => items,
      providesTags: ['Friendships'],
    }),
    createFriendship: builder.mutation({
      query: toUserId => apiClient => apiClient.createFriendship(toUserId),
      onQueryStarted: updateCachedFriendships,
      invalidatesTags: ['Friendships'],
    }),
    answerFriendship: builder.mutation({
      query: answer => apiClient => apiClient.answerFriendship(answer),
      onQueryStarted: updateCachedFriendships,
      invalidatesTags: ['Friendships'],
    }),
    deleteFriendship: builder.mutation({
      query: id => apiClient => apiClient.deleteFriendship(id),
      onQueryStarted: updateCachedFriendships,
      invalidatesTags: ['Friendships', 'SharedRides'],
    }),
  }),
});

export const {
  useAnswerFriendshipMutation,
  useCreateFriendshipMutation,
  useDeleteFriendshipMutation,
  useListFriendshipsQuery,
  useSearchUsersQuery,
} = friendshipsApi;
