import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { text: null },
  reducers: {
    toastShown: (_state, { payload: text }) => ({ text }),
    toastDismissed: () => ({ text: null }),
  },
  selectors: { selectToast: (state) => state.text },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
