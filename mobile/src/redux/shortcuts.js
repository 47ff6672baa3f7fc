import { createSlice } from '@reduxjs/toolkit';

/** One-key shortcuts can be turned off, since dictation and screen readers press them by accident. */
export const shortcutsSlice = createSlice({
  name: 'shortcuts',
  initialState: { usesSingleKeys: true },
  reducers: {
    singleKeysSwitched(state, { payload }) {
      state.usesSingleKeys = payload;
    },
  },
  selectors: { selectUsesSingleKeys: (state) => state.usesSingleKeys },
});

export const { singleKeysSwitched } = shortcutsSlice.actions;
export const { selectUsesSingleKeys } = shortcutsSlice.selectors;
