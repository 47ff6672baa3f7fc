import { createSlice } from '@reduxjs/toolkit';

/** `chosen` is null to follow the device. It belongs to the device, so signing out keeps it. */
export const languageSlice = createSlice({
  name: 'language',
  initialState: { chosen: null },
  reducers: {
    languageChosen(state, { payload }) {
      state.chosen = payload;
    },
  },
  selectors: { selectChosenLanguage: ({ chosen }) => chosen },
});

export const { languageChosen } = languageSlice.actions;
export const { selectChosenLanguage } = languageSlice.selectors;
