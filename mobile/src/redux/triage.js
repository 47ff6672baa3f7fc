// Working through many chats: changing several at once, taking that back, and finding the next.
import { isColleaguesChat, shelfOf } from '../../../rules/conversations.js';
import { inboxRows } from '../../../rules/inboxRows.js';
import { api } from './api';
import { selectConversationsById } from './conversations';
import './endpoints/conversations';
import { selectInboxFilters } from './inboxFilters';
import { selectQueue } from './sendQueue';
import { selectMe } from './session';

const AT_ONCE = 4;

/**
 * Makes one call for each chat, the same that it would get alone, so rights and checks are the same.
 * Resolves to the calls that were refused, as `{id, error}`.
 */
export const callForEach = (endpoint, calls) => async (dispatch) => {
  const refused = [];
  for (let at = 0; at < calls.length; at += AT_ONCE) {
    const asking = calls.slice(at, at + AT_ONCE).map(async (call) => {
      const { error } = await dispatch(api.endpoints[endpoint].initiate(call, { track: false }));
      if (error) refused.push({ id: call.id, error });
    });
    await Promise.all(asking);
  }
  return refused;
};

/** The call that puts a chat back on the shelf where it now is. */
export function callToRestore(chat) {
  const { id, snoozedUntil: until } = chat;
  const shelf = shelfOf(chat);
  if (shelf === 'spam') return { id, spam: true };
  return shelf === 'snoozed' ? { id, snooze: { until } } : { id, status: shelf };
}

const waitingFilters = (state) => ({
  ...selectInboxFilters(state),
  status: 'active',
  needs: 'waiting',
  q: '',
});

/** The longest waits are the ones that a device, which keeps the latest chats, is likeliest to lack. */
export const loadWaitingChats = () => (dispatch, getState) => {
  const filters = waitingFilters(getState());
  const views =
    filters.view === 'all' && !filters.assigneeId ? ['mine', 'unassigned'] : [filters.view];
  const once = { subscribe: false, forceRefetch: true };
  return Promise.all(
    views.map((view) =>
      dispatch(api.endpoints.inbox.initiate({ ...filters, view, limit: 5 }, once)),
    ),
  );
};

/** The longest wait under the Inbox's filters that is this agent's to answer, and has no reply queued. */
export const nextWaitingId = () => (_dispatch, getState) => {
  const state = getState();
  const [me, filters] = [selectMe(state), waitingFilters(state)];
  const queued = new Set(selectQueue(state).map(({ conversationId }) => conversationId));
  return inboxRows(Object.values(selectConversationsById(state)), filters, me).find(
    (chat) => !queued.has(chat.id) && (filters.assigneeId || !isColleaguesChat(me, chat)),
  )?.id;
};
