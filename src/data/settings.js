import { createSelector, createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { createFormatter, resolveUnits } from '../i18n/createFormatter';
import { DEFAULT_SETTINGS, readSettings, updateSettings } from '../storage/settingsStorage';
import { useServices } from './ServicesContext';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { setSettings: (_, action) => action.payload },
});

const { setSettings } = settingsSlice.actions;

export const loadSettings = () => async (dispatch, _, services) => {
  dispatch(setSettings(await readSettings(services.keyValueStore)));
};

/** Stores `changes`, then shows them. Rejects if they could not be stored. */
export const changeSettings = changes => async (dispatch, _, services) => {
  dispatch(setSettings(await updateSettings(services.keyValueStore, changes)));
};

export function useSettings() {
  return useSelector(settingsSlice.selectSlice);
}

// One formatter for the whole app: its date formats are slow to create on Android.
const selectFormatter = createSelector(
  [(state, locale) => resolveUnits(state.settings, locale), (_, locale) => locale.languageTag],
  createFormatter,
);

/** The formatter for the rider's units. */
export function useFormatter() {
  const { locale } = useServices();
  return useSelector(state => selectFormatter(state, locale));
}
