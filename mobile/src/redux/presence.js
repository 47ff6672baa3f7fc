import { createSlice } from '@reduxjs/toolkit';
import { selectIsLive } from './connection';
import { fromServer } from './serverFrames';
import { selectMe } from './session';

/** Who has which chat open, as `{agentId, conversationId, typing}`, and the one on this screen. */
export const presenceSlice = createSlice({
  name: 'presence',
  initialState: { items: [], onScreenId: null },
  reducers: {
    conversationShown(state, { payload: conversationId }) {
      state.onScreenId = conversationId;
    },
    conversationHidden(state, { payload: conversationId }) {
      if (state.onScreenId === conversationId) state.onScreenId = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('presence'), (state, { payload }) => {
        state.items = payload.items;
      })
      .addCase(fromServer('ready'), (state, { payload }) => {
        if (!payload.isPolled) state.items = [];
      }),
  selectors: { selectOnScreenConversationId: (state) => state.onScreenId },
});

export const { conversationShown, conversationHidden } = presenceSlice.actions;
export const { selectOnScreenConversationId } = presenceSlice.selectors;

/** The colleagues typing in a chat or, if none is, those viewing it. Compare with `shallowEqual`. */
export function selectViewers(state, conversationId) {
  const myId = selectMe(state)?.id;
  const here = (selectIsLive(state) ? state.presence.items : []).filter(
    (item) => item.conversationId === conversationId && item.agentId !== myId,
  );
  const typists = here.filter((item) => item.typing);
  const shown = typists.length > 0 ? typists : here;
  return { agentId: shown[0]?.agentId, count: shown.length, typing: typists.length > 0 };
}

/** Tells the team which chat is on this screen. */
export const reportPresence =
  (typing = false) =>
  (_dispatch, getState, { link }) => {
    const conversationId = selectOnScreenConversationId(getState());
    if (selectIsLive(getState())) link.send('presence.set', { conversationId, typing });
  };
