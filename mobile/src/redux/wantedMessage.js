import { createSlice } from '@reduxjs/toolkit';

/** The `{conversationId, seq}` that its chat is to show, until that chat has taken it. */
export const wantedMessageSlice = createSlice({
  name: 'wantedMessage',
  initialState: { wanted: null },
  reducers: {
    messageWanted: (_state, { payload: { conversationId, seq } }) => ({
      wanted: { conversationId, seq },
    }),
    wantedMessageTaken: () => ({ wanted: null }),
  },
  selectors: {
    selectWantedIn: ({ wanted }, conversationId) =>
      wanted?.conversationId === conversationId ? wanted : null,
  },
});

export const { messageWanted, wantedMessageTaken } = wantedMessageSlice.actions;
export const { selectWantedIn } = wantedMessageSlice.selectors;
