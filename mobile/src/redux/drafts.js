import { createSlice } from '@reduxjs/toolkit';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byConversation: {} },
  reducers: {
    draftChanged(state, { payload: { conversationId, text } }) {
      if (text) state.byConversation[conversationId] = text;
      else delete state.byConversation[conversationId];
    },
  },
  selectors: {
    selectDraft: (state, conversationId) => state.byConversation[conversationId] ?? '',
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
