import { shelfOf } from '../../../rules/conversations.js';
import { selectIsConnected, selectWipes } from '../redux/connection';
import { selectConversationsById } from '../redux/conversations';
import { messagesReceived, selectMessages } from '../redux/messages';
import { selectMe } from '../redux/session';

const CHATS = 30;
const MESSAGES_EACH = 30;

/** The latest open chats that are this agent's or nobody's, and then the latest of the rest. */
function likelyToBeOpened(state) {
  const myId = selectMe(state).id;
  const latest = Object.values(selectConversationsById(state)).sort((a, b) =>
    a.lastMessageAt < b.lastMessageAt ? 1 : -1,
  );
  const isMyWork = (row) => shelfOf(row) === 'open' && (row.assigneeId ?? myId) === myId;
  return [...new Set([...latest.filter(isMyWork), ...latest])].slice(0, CHATS);
}

function lacksMessages(state, { id, lastSeq }) {
  const wanted = Math.min(lastSeq, MESSAGES_EACH);
  return selectMessages(state, id).filter(({ seq }) => seq > lastSeq - wanted).length < wanted;
}

/** Fetches the newest page of recent chats, one at a time, so that they can be read offline. */
export function fetchAhead({ dispatch, getState }, { device, http, listeners }) {
  let timer = null;
  let isDue = false;
  let isStopped = false;

  async function fetchMissing() {
    const wipes = selectWipes(getState());
    const isWanted = () =>
      !isStopped && selectIsConnected(getState()) && selectWipes(getState()) === wipes;

    for (const row of isWanted() ? likelyToBeOpened(getState()) : []) {
      if (!lacksMessages(getState(), row)) continue;
      const url = `/conversations/${row.id}/messages`;
      const { items } = await http.request({ url, params: { limit: MESSAGES_EACH } });
      if (!isWanted()) return;
      dispatch(messagesReceived(items));
    }
  }

  async function run() {
    isDue = false;
    // What fails is tried again with the next change, or when its chat is opened.
    await fetchMissing().catch(() => {});
    timer = null;
    if (isDue) schedule();
  }

  function schedule() {
    isDue = true;
    if (!isStopped) timer ??= setTimeout(run, device.timings.fetchAheadMs);
  }

  listeners.startListening({
    predicate: (_action, state, before) =>
      [selectConversationsById, selectIsConnected].some(
        (select) => select(state) !== select(before),
      ),
    effect: schedule,
  });

  return {
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
