import { createSlice } from '@reduxjs/toolkit';
import { fromServer, isNewer } from './serverFrames';

function keep(state, row) {
  if (isNewer(row, state.byId[row.id])) state.byId[row.id] = row;
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: { byId: {} },
  reducers: {
    conversationsReceived: (state, { payload: rows }) => rows.forEach((row) => keep(state, row)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('conversation.updated'), (state, { payload }) => keep(state, payload))
      .addCase(fromServer('conversation.deleted'), (state, { payload }) => {
        delete state.byId[payload.id];
        state.joinedInto = { ...state.joinedInto, [payload.id]: payload.intoId };
      }),
  selectors: {
    selectConversationsById: (state) => state.byId,
    /** The chat that one has become part of, after a change of number. */
    selectJoinedInto: (state, id) => state.joinedInto?.[id],
    selectConversation: (state, id) => state.byId[id],
  },
});

export const { conversationsReceived } = conversationsSlice.actions;
export const { selectConversationsById, selectConversation, selectJoinedInto } =
  conversationsSlice.selectors;
