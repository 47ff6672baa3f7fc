import { createSlice } from '@reduxjs/toolkit';

/** For each conversation, the `{id, direction, text, type}` of the message being answered. */
export const quotingSlice = createSlice({
  name: 'quoting',
  initialState: { byConversation: {} },
  reducers: {
    quoteChosen(state, { payload: { conversationId, quote } }) {
      state.byConversation[conversationId] = quote;
    },
    quoteDropped(state, { payload: conversationId }) {
      delete state.byConversation[conversationId];
    },
  },
  selectors: { selectQuote: (state, conversationId) => state.byConversation[conversationId] },
});

export const { quoteChosen, quoteDropped } = quotingSlice.actions;
export const { selectQuote } = quotingSlice.selectors;
