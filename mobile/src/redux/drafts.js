import { createSlice } from '@reduxjs/toolkit';
import { fromServer } from './serverFrames';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byConversation: {} },
  reducers: {
    draftChanged(state, { payload: { conversationId, text } }) {
      if (text) state.byConversation[conversationId] = text;
      else delete state.byConversation[conversationId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(fromServer('conversation.deleted'), ({ byConversation }, { payload }) => {
      // A reply's key is its chat's id, and a note's begins with that.
      for (const key of Object.keys(byConversation).filter((one) => one.startsWith(payload.id))) {
        const to = key.replace(payload.id, payload.intoId);
        byConversation[to] = [byConversation[to], byConversation[key]].filter(Boolean).join('\n');
        delete byConversation[key];
      }
    }),
  selectors: {
    selectDraft: (state, conversationId) => state.byConversation[conversationId] ?? '',
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

/** Puts the words of a reply that did not go back into the composer, before any that are there. */
export const returnToDraft = (conversationId, words) => (dispatch, getState) => {
  const draft = selectDraft(getState(), conversationId);
  if (`${draft}\n`.startsWith(`${words}\n`)) return;
  dispatch(draftChanged({ conversationId, text: draft ? `${words}\n${draft}` : words }));
};
