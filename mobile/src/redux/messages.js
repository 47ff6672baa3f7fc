import { createSlice, original } from '@reduxjs/toolkit';
import { recordsErased } from './erased';
import { fromServer, isNewer } from './serverFrames';

const NONE = [];
const MAX_UNPLACED = 100;

function merge(state, messages) {
  if (messages.length === 0) return;
  const [{ conversationId }] = messages;
  const { byConversation, unplaced } = original(state);
  const existing = byConversation[conversationId] ?? NONE;
  const bySeq = new Map(existing.map((message) => [message.seq, message]));
  const fresh = messages.filter((message) => isNewer(message, bySeq.get(message.seq)));
  if (fresh.length === 0) return;
  for (const message of fresh) {
    const changed = unplaced.findLast(({ id }) => id === message.id);
    bySeq.set(message.seq, changed && isNewer(changed, message) ? changed : message);
  }
  state.byConversation[conversationId] = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/**
 * Each conversation's messages in `seq` order. A jump in `seq` means that some are not loaded.
 * `unplaced` are the latest changes to messages that are not loaded, whose page may be on its way.
 */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { byConversation: {}, unplaced: [] },
  reducers: {
    /** The payload is messages of one conversation. */
    messagesReceived: (state, { payload }) => merge(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsErased, (state, { payload: ids }) => {
        for (const id of ids) delete state.byConversation[id];
        state.unplaced = state.unplaced.filter((message) => !ids.includes(message.conversationId));
      })
      .addCase(fromServer('message.new'), (state, { payload }) => merge(state, [payload]))
      .addCase(fromServer('message.ack'), (state, { payload }) => merge(state, [payload.message]))
      .addCase(fromServer('message.state'), (state, { payload }) => {
        const { byConversation, unplaced } = original(state);
        if (payload.seq >= byConversation[payload.conversationId]?.[0].seq) merge(state, [payload]);
        else state.unplaced = [...unplaced, payload].slice(-MAX_UNPLACED);
      }),
  selectors: {
    selectMessages: (state, conversationId) => state.byConversation[conversationId] ?? NONE,

    /** A message that a query gave, or what this device has heard of it since. */
    selectLatestOf(state, message) {
      const isIt = ({ id }) => id === message.id;
      const heard =
        state.unplaced.findLast(isIt) ??
        state.byConversation[message.conversationId]?.findLast(isIt);
      return heard && isNewer(heard, message) ? heard : message;
    },
  },
});

export const { messagesReceived } = messagesSlice.actions;
export const { selectLatestOf, selectMessages } = messagesSlice.selectors;
