import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_DECIMALS } from '../measure/numberFormat';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    lastDecimals: DEFAULT_DECIMALS,
    // '.' or ',', or null until the user has chosen.
    decimalMark: null,
    isSnapEnabled: true,
    isLoupeEnabled: true,
  },
  reducers: {
    mergeSettings: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

const { mergeSettings } = settingsSlice.actions;

export const selectSettings = state => state.settings;

/** Unreadable settings leave the defaults in place. */
export function loadSettings() {
  return async (dispatch, _getState, { services }) => {
    dispatch(mergeSettings(await services.settings.loadSettings().catch(() => ({}))));
  };
}

/** If the write fails, `changes` still apply until the app closes, and are written with the next. */
export function updateSettings(changes) {
  return async (dispatch, getState, { services }) => {
    dispatch(mergeSettings(changes));
    try {
      await services.settings.saveSettings(selectSettings(getState()));
    } catch {
      services.notices.showNotice("This choice couldn't be remembered for next time");
    }
  };
}
