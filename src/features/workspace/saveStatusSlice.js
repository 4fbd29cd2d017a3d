import { createSlice } from '@reduxjs/toolkit';

export const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState: { hasFailed: false },
  reducers: {
    setSaveFailed(state, { payload: hasFailed }) {
      state.hasFailed = hasFailed;
    },
  },
});

export const { setSaveFailed } = saveStatusSlice.actions;

export const selectHasSaveFailed = state => state.saveStatus.hasFailed;

/** Resolves once every pending edit has been saved or has failed again. */
export function flushEdits() {
  return (_dispatch, _getState, { autosave }) => autosave.flushEdits();
}
