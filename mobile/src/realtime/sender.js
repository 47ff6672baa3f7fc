import { connectionLost, selectIsConnected } from '../redux/connection';
import { queuedFileUploaded, selectQueue } from '../redux/sendQueue';
import { frameAction } from '../redux/serverFrames';
import { selectMe } from '../redux/session';
import { recordRead } from '../redux/storage/perKeyStorage';
import { uploadKept } from '../redux/uploads';
import { backOffMs, isRefusal } from './retry';

/** Sends each conversation's oldest queued message, and the next once the server has stored it. */
export function drainQueue({ dispatch, getState }, { device, http, link, listeners }) {
  /** By conversation: the entry that is on its way, or waiting to be tried again. */
  const turns = new Map();

  async function upload({ clientId, attachments: [attachment] }, signal) {
    if (!(await device.unsentFiles.uriOf(clientId))) throw { status: 410, code: 'file_gone' };
    const { id } = await uploadKept({ device, http }, clientId, attachment, signal);
    dispatch(queuedFileUploaded({ clientId, mediaId: id }));
  }

  /** A first try goes by socket. Without an answer there, HTTP repeats it under the same id. */
  async function post({ clientId, conversationId, body }, signal, isFirstTry) {
    // Without a `confirmedSeq` the server takes this for an app too old to know `taken_meanwhile`.
    const frame = { confirmedSeq: null, ...body, clientId, conversationId };
    const answer = isFirstTry && (await link.ask('message.send', frame));
    if (answer?.type === 'error') throw answer.data;
    const message = answer
      ? answer.data.message
      : await http.request({
          method: 'POST',
          url: `/conversations/${conversationId}/messages`,
          data: { ...body, clientId },
          signal,
        });
    const data = { clientId, id: message.id, state: message.state, message };
    if (!signal.aborted) dispatch(frameAction({ type: 'message.ack', data }));
  }

  async function attempt(entry, signal, failures) {
    const needsUpload = entry.attachments.length > 0 && !entry.body.mediaId;
    await (needsUpload ? upload(entry, signal) : post(entry, signal, failures === 0));
  }

  function begin(entry, failures = 0) {
    const { clientId, conversationId } = entry;
    const turn = { entry, failures, stopper: new AbortController() };
    const { signal } = turn.stopper;
    turns.set(conversationId, turn);

    turn.done = attempt(entry, signal, failures).catch((problem) => {
      if (signal.aborted) return;
      if (isRefusal(problem)) {
        const code = problem.code === 'server_error' ? 'too_large' : problem.code;
        dispatch(frameAction({ type: 'error', data: { ...problem, code, clientId } }));
        return;
      }
      const waitMs = Math.max(
        (problem.retryAfter ?? 0) * 1000,
        backOffMs(device.timings, failures),
      );
      turn.timer = setTimeout(() => tryAgain(turn), waitMs);
      link.noteOutcome(problem);
    });
  }

  function tryAgain({ entry, failures, timer }) {
    clearTimeout(timer);
    begin(entry, failures + 1);
  }

  function abandon({ entry, stopper, timer }) {
    turns.delete(entry.conversationId);
    clearTimeout(timer);
    stopper.abort();
  }

  // Every outcome but a passing failure changes or removes the entry, which ends its turn here.
  function review() {
    const state = getState();
    const firsts = new Map();
    for (const entry of selectQueue(state)) {
      const isMine = entry.agentId === selectMe(state)?.id;
      if (isMine && !firsts.has(entry.conversationId)) firsts.set(entry.conversationId, entry);
    }
    for (const [id, turn] of turns) if (firsts.get(id) !== turn.entry) abandon(turn);
    if (!selectIsConnected(state)) return;
    for (const [id, entry] of firsts) if (!entry.problem && !turns.has(id)) begin(entry);
  }

  const abandonAll = () => turns.forEach(abandon);
  const { startListening } = listeners;
  startListening({ actionCreator: connectionLost, effect: abandonAll });
  startListening({
    predicate: (_action, state, before) =>
      [selectQueue, selectIsConnected, selectMe].some((select) => select(state) !== select(before)),
    effect(action, { getOriginalState }) {
      const { byClientId } = getState().sendQueue;
      // An entry that storage no longer has was set aside, or another tab has seen to its file.
      const before = recordRead.match(action) ? [] : selectQueue(getOriginalState());
      for (const { clientId, attachments } of before) {
        if (attachments.length > 0 && !byClientId[clientId]) device.unsentFiles.remove(clientId);
      }
      review();
    },
  });

  return {
    /** Tries everything now, and resolves once nothing more is on its way. */
    async flush() {
      for (const turn of [...turns.values()]) if (turn.timer) tryAgain(turn);
      const going = () => [...turns.values()].filter((turn) => !turn.timer);
      while (going().length > 0) await Promise.all(going().map((turn) => turn.done));
    },
    stop: abandonAll,
  };
}
