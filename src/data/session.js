import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { readStoredAccount } from '../storage/accountStorage';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { account: null, isExpired: false },
  reducers: {
    setAccount: (_, { payload: { id, handle } }) => ({ account: { id, handle }, isExpired: false }),
    clearAccount: (_, { payload: { isExpired } }) => ({ account: null, isExpired }),
  },
});

/** Signs in from what the phone has stored, without a request. */
export const restoreSession = () => async (dispatch, _, services) => {
  const account = await readStoredAccount(services.keyValueStore);
  const token = await services.tokenStore.read();
  if (account && token) {
    dispatch(sessionSlice.actions.setAccount(account));
  } else if (token) {
    // The iOS keychain outlives an uninstall, and a new install must start signed out.
    await services.tokenStore.clear();
  }
};

/** @returns {{id: string, handle: string}|null} */
export function useAccount() {
  return useSelector(state => state.session.account);
}

export function useIsSignedIn() {
  return useAccount() !== null;
}

/** Whether the server, and not the rider, ended the last session. */
export function useIsSessionExpired() {
  return useSelector(state => state.session.isExpired);
}
