import { listAllPages, serverApi } from './serverApi';

function groupFriendships(friendships) {
  const filterByRelation = relation => friendships.filter(item => item.relation === relation);
  return {
    friends: filterByRelation('friend').sort((a, b) => a.user.handle.localeCompare(b.user.handle)),
    incoming: filterByRelation('incoming'),
    outgoing: filterByRelation('outgoing'),
  };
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
    }),
    createFriendship: builder.mutation({
      query: toUserId => apiClient => apiClient.createFriendship(toUserId),
      invalidatesTags: ['Friendships'],
    }),
    answerFriendship: builder.mutation({
      query: answer => apiClient => apiClient.answerFriendship(answer),
      invalidatesTags: ['Friendships'],
    }),
    deleteFriendship: builder.mutation({
      query: id => apiClient => apiClient.deleteFriendship(id),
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
