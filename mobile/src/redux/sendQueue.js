import { createSlice } from '@reduxjs/toolkit';
import { messagesReceived } from './messages';
import { fromServer } from './serverFrames';

function dropStored(state, messages) {
  const isStored = (entry) => messages.some(({ clientId }) => clientId === entry.clientId);
  if (state.entries.some(isStored))
    state.entries = state.entries.filter((entry) => !isStored(entry));
}

const entryOf = (state, clientId) => state.entries.find((entry) => entry.clientId === clientId);

/**
 * Messages that the server has not stored yet, oldest first. An entry is `{clientId, conversationId,
 * body, createdAt, problem}`, where `body` goes to the server as it is and `problem` is its refusal.
 */
export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: { entries: [] },
  reducers: {
    messageQueued(state, { payload }) {
      state.entries.push(payload);
    },
    /** Lets a refused entry go again, with any `changes` to its body. */
    queuedMessageResent(state, { payload: { clientId, changes } }) {
      const entry = entryOf(state, clientId);
      if (entry) Object.assign(entry, { problem: null, body: { ...entry.body, ...changes } });
    },
    queuedMessageDiscarded: (state, { payload: clientId }) => dropStored(state, [{ clientId }]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('message.ack'), (state, { payload }) => dropStored(state, [payload]))
      .addCase(fromServer('message.new'), (state, { payload }) => dropStored(state, [payload]))
      .addCase(messagesReceived, (state, { payload }) => dropStored(state, payload))
      .addCase(fromServer('error'), (state, { payload }) => {
        const entry = entryOf(state, payload.clientId);
        if (entry) entry.problem = payload;
      }),
  selectors: {
    selectQueue: (state) => state.entries,
  },
});

export const { queuedMessageResent, queuedMessageDiscarded } = sendQueueSlice.actions;
export const { selectQueue } = sendQueueSlice.selectors;

export const sendMessage =
  (conversationId, body) =>
  (dispatch, _getState, { device }) =>
    dispatch(
      sendQueueSlice.actions.messageQueued({
        clientId: device.newId(),
        conversationId,
        body,
        createdAt: new Date().toISOString(),
        problem: null,
      }),
    );
