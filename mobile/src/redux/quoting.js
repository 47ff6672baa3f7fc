import { createSlice } from '@reduxjs/toolkit';
import { messagesReceived } from './messages';
import { sendMessage } from './sendQueue';
import { fromServer } from './serverFrames';

/** What a customer has deleted can be neither shown nor answered. */
function dropDeleted({ byConversation }, messages) {
  for (const { id, conversationId, deletedAt } of messages)
    if (deletedAt && byConversation[conversationId]?.id === id)
      delete byConversation[conversationId];
}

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
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('message.state'), (state, { payload }) => dropDeleted(state, [payload]))
      .addCase(messagesReceived, (state, { payload }) => dropDeleted(state, payload)),
  selectors: { selectQuote: (state, conversationId) => state.byConversation[conversationId] },
});

export const { quoteChosen, quoteDropped } = quotingSlice.actions;
export const { selectQuote } = quotingSlice.selectors;

/** Queues a reply, with the quote that is waiting for one. A template cannot carry a quote. */
export const sendReply = (conversationId, body, file) => async (dispatch, getState) => {
  const quote = body.template ? undefined : selectQuote(getState(), conversationId);
  const queuing = dispatch(sendMessage(conversationId, { ...body, quoteId: quote?.id }, file));
  // Only a file can fail to be queued, and its next try needs the quote still.
  if (file) await queuing;
  if (quote) dispatch(quoteDropped(conversationId));
  return queuing;
};
