import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isSignedIn: false },
  reducers: {},
});

export const restoreSession = () => async () => {};

export function useIsSignedIn() {
  return useSelector(state => state.session.isSignedIn);
}
