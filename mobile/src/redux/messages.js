import { createSlice, original } from '@reduxjs/toolkit';
import { fromServer, isNewer } from './serverFrames';

const NONE = [];

function merge(state, messages) {
  if (messages.length === 0) return;
  const [{ conversationId }] = messages;
  const held = original(state).byConversation[conversationId] ?? NONE;
  const bySeq = new Map(held.map((message) => [message.seq, message]));
  const fresh = messages.filter((message) => isNewer(message, bySeq.get(message.seq)));
  if (fresh.length === 0) return;
  for (const message of fresh) bySeq.set(message.seq, message);
  state.byConversation[conversationId] = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Each conversation's messages in `seq` order. A jump in `seq` means that some are not loaded. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { byConversation: {} },
  reducers: {
    /** The payload is messages of one conversation. */
    messagesReceived: (state, { payload }) => merge(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('message.new'), (state, { payload }) => merge(state, [payload]))
      .addCase(fromServer('message.ack'), (state, { payload }) => merge(state, [payload.message]))
      .addCase(fromServer('message.state'), (state, { payload }) => {
        const isOlderThanLoaded =
          payload.seq < state.byConversation[payload.conversationId]?.[0].seq;
        if (!isOlderThanLoaded) merge(state, [payload]);
      }),
  selectors: {
    selectMessages: (state, conversationId) => state.byConversation[conversationId] ?? NONE,
  },
});

export const { messagesReceived } = messagesSlice.actions;
export const { selectMessages } = messagesSlice.selectors;
