import { createSlice } from '@reduxjs/toolkit';
import i18next from 'i18next';
import { deviceLanguage } from '../i18n';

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

/** Applies a choice, whether just made or read from storage. */
export const followLanguage = ({ startListening }) =>
  startListening({
    predicate: (_action, now, before) => selectChosenLanguage(now) !== selectChosenLanguage(before),
    effect: (_action, { getState }) =>
      i18next.changeLanguage(selectChosenLanguage(getState()) ?? deviceLanguage()),
  });
