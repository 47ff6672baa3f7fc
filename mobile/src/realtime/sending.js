import { selectIsLive } from '../redux/connection';
import { selectQueue } from '../redux/sendQueue';

/** Sends each conversation's oldest queued message, and the next once the server has stored it. */
export function drainQueue({ getState, subscribe }, { link }) {
  let sent = new WeakSet();

  subscribe(() => {
    if (!selectIsLive(getState())) {
      sent = new WeakSet();
      return;
    }
    const started = new Set();
    for (const entry of selectQueue(getState())) {
      const { conversationId, clientId, body, problem } = entry;
      if (started.has(conversationId)) continue;
      started.add(conversationId);
      if (
        !problem &&
        !sent.has(entry) &&
        link.send('message.send', { ...body, conversationId, clientId })
      )
        sent.add(entry);
    }
  });
}
