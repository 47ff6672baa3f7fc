import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { text: null },
  reducers: {
    toastShown: (_state, { payload: text }) => ({ text }),
    /** Undo makes the `calls` that put chats back, then opens the chat `returnTo`, if given. */
    undoOffered: (_state, { payload: { text, ...undo } }) => ({ text, undo }),
    toastDismissed: () => ({ text: null }),
  },
  selectors: { selectToast: (state) => state.text, selectUndo: (state) => state.undo },
});

export const { toastShown, undoOffered, toastDismissed } = toastSlice.actions;
export const { selectToast, selectUndo } = toastSlice.selectors;
