import { ApiError } from '../api/ApiError';
import { writeStoredAccount } from '../storage/accountStorage';
import { endSession, serverApi } from './serverApi';
import { sessionSlice } from './session';

/** Caches the account that a mutation returns, so that the screen need not wait for the refetch. */
async function updateCachedAccount(_, { dispatch, queryFulfilled }) {
  const [{ value: result }] = await Promise.allSettled([queryFulfilled]);
  if (result) {
    dispatch(serverApi.util.updateQueryData('getAccount', undefined, () => result.data));
  }
}

const accountApi = serverApi.injectEndpoints({
  endpoints: builder => ({
    getAccount: builder.query({
      query: () => apiClient => apiClient.getAccount(),
      providesTags: ['Account'],
    }),
    setEmail: builder.mutation({
      query: body => apiClient => apiClient.setEmail(body),
      onQueryStarted: updateCachedAccount,
      invalidatesTags: ['Account'],
    }),
    confirmEmail: builder.mutation({
      query: body => apiClient => apiClient.confirmEmail(body),
      onQueryStarted: updateCachedAccount,
      invalidatesTags: ['Account'],
    }),
    requestPasswordReset: builder.mutation({
      query: body => apiClient => apiClient.requestPasswordReset(body),
    }),
    confirmPasswordReset: builder.mutation({
      query: body => apiClient => apiClient.confirmPasswordReset(body),
    }),
  }),
});

export const {
  useConfirmEmailMutation,
  useConfirmPasswordResetMutation,
  useGetAccountQuery,
  useRequestPasswordResetMutation,
  useSetEmailMutation,
} = accountApi;

// Starting or ending a session resets the cache, which aborts running mutations, so these are thunks.

const startSession = account => async (dispatch, _, services) => {
  await writeStoredAccount(services.keyValueStore, account);
  dispatch(serverApi.util.resetApiState());
  dispatch(sessionSlice.actions.setAccount(account));
};

/** @param {{handle: string, password: string, email?: string}} body Rejects with an ApiError. */
export const signUp = body => async (dispatch, _, services) =>
  dispatch(startSession(await services.apiClient.signUp(body)));

/** @param {{handle: string, password: string}} body Rejects with an ApiError. */
export const signIn = body => async (dispatch, _, services) =>
  dispatch(startSession(await services.apiClient.signIn(body)));

/** Signs the phone out, whether or not the server can be told. */
export const signOut = () => async (dispatch, _, services) => {
  const revocation = services.apiClient.signOut().catch(error => {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  });
  await Promise.all([revocation, dispatch(endSession({ isExpired: false }))]);
};

/** Deletes the account on the server and signs out. Rejects with an ApiError. */
export const deleteAccount = () => async (dispatch, _, services) => {
  try {
    await services.apiClient.deleteAccount();
  } catch (error) {
    if (error.kind === 'unauthorized') {
      await dispatch(endSession({ isExpired: true }));
    }
    throw error;
  }
  await dispatch(endSession({ isExpired: false }));
  // The event stream can report the revoked session before the response arrives.
  dispatch(sessionSlice.actions.clearAccount({ isExpired: false }));
};
