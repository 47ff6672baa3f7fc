import { createSelector, createSlice } from '@reduxjs/toolkit';
import { messagesReceived } from './messages';
import { fromServer } from './serverFrames';
import { selectMe } from './session';

// A saved reply's file is on the server already, and has an id there.
const isOnDevice = (file) => Boolean(file) && !file.id;

function dropStored(state, messages) {
  for (const { clientId } of messages) delete state.byClientId[clientId];
}

/** A reply follows its chat into the one that it has joined, where its messages stand further on. */
function followJoin(state, { id, intoId, seqShift }) {
  for (const entry of Object.values(state.byClientId)) {
    if (entry.conversationId !== id) continue;
    entry.conversationId = intoId;
    for (const name of ['seenSeq', 'confirmedSeq'])
      if (Number.isInteger(entry.body[name])) entry.body[name] += seqShift;
    if (entry.problem?.code === 'not_found') entry.problem = null;
  }
}

/**
 * Messages that the server has not stored yet. An entry is `{clientId, conversationId, agentId, body,
 * attachments, createdAt, place, problem}`: `body` goes to the server as it is, `place` orders the
 * queue, and `problem` is the server's refusal.
 */
export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: { byClientId: {} },
  reducers: {
    queuedFileUploaded(state, { payload: { clientId, mediaId } }) {
      const entry = state.byClientId[clientId];
      if (entry) entry.body.mediaId = mediaId;
    },
    /** Lets a refused entry go again, with any `changes` to its body. */
    queuedMessageResent(state, { payload: { clientId, changes } }) {
      const entry = state.byClientId[clientId];
      if (!entry) return;
      // The server does not keep an unused upload for ever.
      if (entry.attachments.some(isOnDevice)) delete entry.body.mediaId;
      Object.assign(entry.body, changes);
      entry.problem = null;
    },
    queuedMessageDiscarded: (state, { payload: clientId }) => dropStored(state, [{ clientId }]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(fromServer('message.ack'), (state, { payload }) => dropStored(state, [payload]))
      .addCase(fromServer('message.new'), (state, { payload }) => dropStored(state, [payload]))
      .addCase(messagesReceived, (state, { payload }) => dropStored(state, payload))
      .addCase(fromServer('conversation.deleted'), (state, { payload }) =>
        followJoin(state, payload),
      )
      .addCase(fromServer('error'), (state, { payload }) => {
        const entry = state.byClientId[payload.clientId];
        if (entry) entry.problem = payload;
      }),
  selectors: {
    /** Oldest first. */
    selectQueue: createSelector(
      (state) => state.byClientId,
      (entries) => Object.values(entries).sort((a, b) => a.place - b.place),
    ),
  },
});

export const { queuedFileUploaded, queuedMessageResent, queuedMessageDiscarded } =
  sendQueueSlice.actions;
export const { selectQueue } = sendQueueSlice.selectors;

/** A kept file's address lasts only as long as the app runs, so it is looked up on every read. */
export async function withFileAddress(entry, { unsentFiles }) {
  const [attachment] = entry.attachments;
  if (!isOnDevice(attachment)) return entry;
  return {
    ...entry,
    attachments: [{ ...attachment, url: await unsentFiles.uriOf(entry.clientId) }],
  };
}

const asAttachment = ({ type, name, mimeType, size, width = null, height = null }) => ({
  type: type ?? (mimeType.startsWith('image/') ? 'photo' : 'file'),
  state: 'ready',
  name,
  mimeType,
  size,
  width,
  height,
});

/**
 * Queues a message, with a picked or saved `file` if given. It is in storage before its bubble shows.
 * Resolves to its `clientId`, and rejects only when the file cannot be copied.
 */
export const sendMessage =
  (conversationId, body, file) =>
  async (_dispatch, getState, { device, stored }) => {
    const clientId = device.newId();
    const agentId = selectMe(getState())?.id;

    await stored.add(sendQueueSlice.name, clientId, async () => {
      if (isOnDevice(file)) await device.unsentFiles.keep(clientId, file.uri);
      const entry = {
        clientId,
        conversationId,
        agentId,
        body: file?.id ? { ...body, mediaId: file.id } : body,
        attachments: file ? [file.id ? file : asAttachment(file)] : [],
        createdAt: new Date().toISOString(),
        // Last in line even if the clock has been set back.
        place: Math.max(Date.now(), (selectQueue(getState()).at(-1)?.place ?? 0) + 1),
        problem: null,
      };
      return withFileAddress(entry, device);
    });
    return clientId;
  };
