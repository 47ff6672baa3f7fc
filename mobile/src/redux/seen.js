import { createSlice } from '@reduxjs/toolkit';
import { selectConversation } from './conversations';
import { selectMessages } from './messages';

/** For each open chat that is scrolled up, the `seq` of its newest message when it left the end. */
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

const { endLeft, endReached } = seenSlice.actions;
export const { selectLeftAt } = seenSlice.selectors;

/** The last message of a chat that this device has shown. */
export const selectSeenSeq = (state, conversationId) =>
  selectLeftAt(state, conversationId) ??
  selectMessages(state, conversationId).at(-1)?.seq ??
  selectConversation(state, conversationId)?.lastSeq;

export const currentSeenSeq = (conversationId) => (_dispatch, getState) =>
  selectSeenSeq(getState(), conversationId);

export const noteScrolledUp = (conversationId, isScrolledUp) => (dispatch, getState) => {
  if (isScrolledUp === (selectLeftAt(getState(), conversationId) !== undefined)) return;
  const seq = selectSeenSeq(getState(), conversationId);
  dispatch(isScrolledUp ? endLeft({ conversationId, seq }) : endReached(conversationId));
};
