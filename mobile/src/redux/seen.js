import { createSlice } from '@reduxjs/toolkit';
import { selectConversation } from './conversations';
import { selectMessages } from './messages';

/** For each open chat that is scrolled up, the `seq` of the newest message that it has shown. */
export const seenSlice = createSlice({
  name: 'seen',
  initialState: { leftAt: {} },
  reducers: {
    endLeft(state, { payload: { conversationId, seq } }) {
      state.leftAt[conversationId] = seq;
    },
    endReached(state, { payload: conversationId }) {
      delete state.leftAt[conversationId];
    },
  },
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

/** Takes note of what a chat's list has in sight: its end, or at the lowest the message at `seq`. */
export const noteInSight = (conversationId, isAtEnd, seq) => (dispatch, getState) => {
  const leftAt = selectLeftAt(getState(), conversationId);
  const seen = Math.max(selectSeenSeq(getState(), conversationId) ?? 0, seq ?? 0);
  if (isAtEnd && leftAt !== undefined) dispatch(endReached(conversationId));
  if (!isAtEnd && leftAt !== seen) dispatch(endLeft({ conversationId, seq: seen }));
};
