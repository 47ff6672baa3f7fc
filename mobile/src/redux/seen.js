import { createSlice, original } from '@reduxjs/toolkit';
import { selectConversation } from './conversations';
import { selectMessages } from './messages';
import { fromServer } from './serverFrames';
import { selectMe } from './session';

// A thumb is already on its way to Send for longer than this.
const NOTICING_MS = 2000;

const isPersonsReply = ({ kind, senderType }) =>
  kind === 'message' && (senderType === 'agent' || senderType === 'outside');

/**
 * `leftAt`: for each open chat that is scrolled up, the `seq` of the newest message that it has shown.
 * `justArrived`: the replies that have reached this device in the last moments.
 */
export const seenSlice = createSlice({
  name: 'seen',
  initialState: { leftAt: {}, justArrived: [] },
  reducers: {
    endLeft(state, { payload: { conversationId, seq } }) {
      state.leftAt[conversationId] = seq;
    },
    endReached(state, { payload: conversationId }) {
      delete state.leftAt[conversationId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(fromServer('message.new'), (state, { payload, meta: { receivedAt } }) => {
      if (!isPersonsReply(payload)) return;
      const { conversationId, seq, sentBy } = payload;
      const recent = original(state).justArrived.filter(
        (one) => one.receivedAt > receivedAt - NOTICING_MS,
      );
      state.justArrived = [...recent, { conversationId, seq, sentBy, receivedAt }];
    }),
  selectors: { selectLeftAt: (state, conversationId) => state.leftAt[conversationId] },
});

export const { endLeft, endReached } = seenSlice.actions;
export const { selectLeftAt } = seenSlice.selectors;

/** The last message of a chat that this device has shown. */
export const selectSeenSeq = (state, conversationId) =>
  selectLeftAt(state, conversationId) ??
  selectMessages(state, conversationId).at(-1)?.seq ??
  selectConversation(state, conversationId)?.lastSeq;

export const currentSeenSeq = (conversationId) => (_dispatch, getState) =>
  selectSeenSeq(getState(), conversationId);

/**
 * What a reply that is sent now answers. That stops short of a colleague's reply too fresh to have
 * been noticed, and in a chat with no message on this device at what the team has read.
 */
export const seenSeqForReply = (conversationId) => (_dispatch, getState) => {
  const state = getState();
  if (selectMessages(state, conversationId).length === 0)
    return selectConversation(state, conversationId).readSeq;
  const unnoticed = state.seen.justArrived.filter(
    (reply) =>
      reply.conversationId === conversationId &&
      reply.sentBy !== selectMe(state).id &&
      reply.receivedAt > Date.now() - NOTICING_MS,
  );
  return Math.min(selectSeenSeq(state, conversationId), ...unnoticed.map(({ seq }) => seq - 1));
};

/** Takes note of what a chat's list has in sight: its end, or at the lowest the message at `seq`. */
export const noteInSight = (conversationId, isAtEnd, seq) => (dispatch, getState) => {
  const leftAt = selectLeftAt(getState(), conversationId);
  const seen = Math.max(selectSeenSeq(getState(), conversationId) ?? 0, seq ?? 0);
  if (isAtEnd && leftAt !== undefined) dispatch(endReached(conversationId));
  if (!isAtEnd && leftAt !== seen) dispatch(endLeft({ conversationId, seq: seen }));
};
