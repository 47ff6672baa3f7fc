import { createSlice } from '@reduxjs/toolkit';
import { dropsQuote } from '../../../rules/messages.js';
import { recordsErased } from './erased';
import { sendReply } from './quoting';
import { sendMessage } from './sendQueue';
import { fromServer } from './serverFrames';

const NONE = [];

/** For each conversation, the photos and files that its next reply will take, each with a `key`. */
export const stagedFilesSlice = createSlice({
  name: 'stagedFiles',
  initialState: { byConversation: {} },
  reducers: {
    filesStaged(state, { payload: { conversationId, files } }) {
      if (files.length > 0) state.byConversation[conversationId] = files;
      else delete state.byConversation[conversationId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsErased, ({ byConversation }, { payload: ids }) => {
        for (const id of ids) delete byConversation[id];
      })
      .addCase(fromServer('conversation.deleted'), ({ byConversation }, { payload }) => {
        const { [payload.id]: files, [payload.intoId]: others = [] } = byConversation;
        if (files) byConversation[payload.intoId] = [...others, ...files];
        delete byConversation[payload.id];
      }),
  selectors: {
    selectStaged: (state, conversationId) => state.byConversation[conversationId] ?? NONE,
    selectHasStaged: (state) => Object.keys(state.byConversation).length > 0,
  },
});

export const { filesStaged } = stagedFilesSlice.actions;
export const { selectStaged, selectHasStaged } = stagedFilesSlice.selectors;

/**
 * Queues one message for each staged file, the last with the `body`, so that the words follow the
 * photos. A file leaves the tray once it is queued: after a failure, none is sent twice.
 */
export const sendStaged =
  ({ id: conversationId, channel }, body) =>
  async (dispatch, getState) => {
    const files = selectStaged(getState(), conversationId);
    for (const file of files) {
      const isLast = file === files.at(-1);
      // A quote goes with the first file, or with the words where a channel takes it only so.
      const send = isLast || !dropsQuote(channel, '') ? sendReply : sendMessage;
      await dispatch(
        send(conversationId, isLast ? body : { text: '', seenSeq: body.seenSeq }, file),
      );
      const others = selectStaged(getState(), conversationId).filter(({ key }) => key !== file.key);
      dispatch(filesStaged({ conversationId, files: others }));
    }
  };
