import { t } from 'i18next';
import { isHandover, isStillNews, reasonToNotify } from '../../../rules/notifications.js';
import { firstCodePoints } from '../../../rules/text.js';
import { selectConversation, selectConversationsById } from '../redux/conversations';
import { selectOnScreenConversationId } from '../redux/presence';
import { selectMe } from '../redux/session';
import { asQuote, summaryOf } from '../../../rules/messages.js';
import { chatNotification, chatNotificationId, SUMMARY, summaryNotification } from './wording';

const [MAX_LINES, MAX_NAMES, LINE_LENGTH] = [5, 5, 300];
const FROM_CUSTOMER = { kind: 'message', direction: 'in' };

const chatsOf = (notices) => [...new Set(notices.map(({ conversationId }) => conversationId))];

/**
 * Keeps one notification for each chat that needs the agent, and one summary for what comes in bulk.
 * A notice is one reason for either: `{conversationId, kind, seq, text}`.
 */
export function createChatNotifier({ getState }, gateway) {
  let shown = new Map();
  let missed = [];
  let due = [];
  let deleted = [];
  let badge = null;

  const me = () => selectMe(getState());
  const rowOf = (id) => selectConversation(getState(), id);

  function isNews(notice) {
    if (!me() || notice.conversationId === selectOnScreenConversationId(getState())) return false;
    const conversation = rowOf(notice.conversationId);
    // A cache that has not reached the message yet knows nothing about it.
    return !(conversation?.lastSeq >= notice.seq) || isStillNews(me(), notice, conversation);
  }

  const isShown = ({ conversationId, seq }) =>
    [SUMMARY, chatNotificationId(conversationId)]
      .flatMap((id) => shown.get(id) ?? [])
      .some((existing) => existing.conversationId === conversationId && existing.seq >= seq);

  const stillUnder = (id) => (shown.get(id) ?? []).filter(isNews);

  async function showChat(conversationId, fresh) {
    const id = chatNotificationId(conversationId);
    const notices = [...stillUnder(id), ...fresh].filter(isNews).slice(-MAX_LINES);
    if (notices.length === 0 || !rowOf(conversationId)) return;
    shown.set(id, notices);
    await gateway.show(chatNotification(me(), rowOf(conversationId), notices));
  }

  async function showSummary(fresh) {
    const all = [...stillUnder(SUMMARY), ...fresh];
    const notices = [...new Map(all.map((notice) => [notice.conversationId, notice])).values()];
    const names = notices.flatMap((notice) => rowOf(notice.conversationId)?.customer.name ?? []);
    const isQuiet = shown.has(SUMMARY) && fresh.every((notice) => notice.isHandover);
    shown.set(SUMMARY, notices);
    await gateway.show(summaryNotification(notices, names.slice(-MAX_NAMES), isQuiet));
  }

  async function showDue(notices) {
    const inBulk = notices.filter((notice) => notice.isHandover || notice.isCatchUp);
    const isSummarised = chatsOf(inBulk).length > 1 || inBulk.some((notice) => notice.isHandover);
    if (isSummarised) await showSummary(inBulk);

    const single = notices.filter((one) => !isSummarised || !(one.isHandover || one.isCatchUp));
    for (const id of chatsOf(single))
      await showChat(
        id,
        single.filter(({ conversationId }) => conversationId === id),
      );
  }

  /** Takes deleted messages' words out of the notifications that are still up, without a sound. */
  async function redrawWithout(messages) {
    const text = summaryOf(t, { type: 'deleted' });
    const isAmong = (notice) =>
      messages.some(
        ({ conversationId, seq }) => conversationId === notice.conversationId && seq === notice.seq,
      );
    const blanked = (notices) =>
      notices.map((notice) => (isAmong(notice) ? { ...notice, text } : notice));
    [missed, due] = [blanked(missed), blanked(due)];

    const upIds = (await gateway.shown()).map(({ id }) => id);
    for (const conversationId of chatsOf(messages)) {
      const id = chatNotificationId(conversationId);
      if (!shown.get(id)?.some(isAmong)) continue;
      shown.set(id, blanked(shown.get(id)));
      if (!upIds.includes(id) || !rowOf(conversationId) || !shown.get(id).some(isNews)) {
        await gateway.clear(id);
        continue;
      }
      const { data, ...redrawn } = chatNotification(me(), rowOf(conversationId), shown.get(id));
      const stamp = `${data.stamp}:without:${messages.map(({ seq }) => seq)}`;
      await gateway.show({ ...redrawn, isQuiet: true, data: { ...data, stamp } });
    }
  }

  async function clearSettled() {
    for (const [id, notices] of [...shown]) {
      if (notices.some(isNews)) continue;
      shown.delete(id);
      await gateway.clear(id);
    }
  }

  async function updateBadge() {
    const count = Object.values(selectConversationsById(getState())).filter(
      (conversation) =>
        conversation.unreadCount > 0 &&
        reasonToNotify(me(), { message: FROM_CUSTOMER, conversation }),
    ).length;
    if (count !== badge) await gateway.setBadge((badge = count));
  }

  /** Writing in a chat, on any device, shows that the agent has seen what came before. */
  function forgetChat(conversationId) {
    const others = (notices) => notices.filter((one) => one.conversationId !== conversationId);
    missed = others(missed);
    shown = new Map([...shown].map(([id, notices]) => [id, others(notices)]));
  }

  return {
    /** Takes over the notifications that an earlier run left. */
    async resume() {
      const left = (await gateway.shown()).filter(({ data }) => data.about);
      shown = new Map(left.map(({ id, data }) => [id, data.about]));
    },

    reset() {
      [shown, missed, due, deleted, badge] = [new Map(), [], [], [], null];
    },

    noteMessage(message, { cursor, isCatchUp }) {
      const { conversationId, seq } = message;
      const conversation = rowOf(conversationId);
      if (message.sentBy === me().id) forgetChat(conversationId);
      const kind = conversation && reasonToNotify(me(), { message, conversation });
      if (!kind || message.deletedAt) return;

      const words = firstCodePoints(message.text?.trim() ?? '', LINE_LENGTH);
      const text = summaryOf(t, { ...asQuote(message), text: words }) || t('push.newMessage');
      const notice = { conversationId, kind, seq, text, cursor, isCatchUp };
      (isCatchUp ? missed : due).push({ ...notice, isHandover: isHandover(message) });
    },

    /** A summary that names the customer goes whole. */
    forgetErased(conversationId) {
      const isTheirs = (notice) => notice.conversationId === conversationId;
      if (shown.get(SUMMARY)?.some(isTheirs)) shown.set(SUMMARY, []);
      due = due.filter((notice) => !isTheirs(notice));
      forgetChat(conversationId);
    },

    noteDeleted: (message) => deleted.push(message),

    /** Clears the notifications that can hold a message's or a task's words. */
    async clearWorded() {
      for (const { id, data } of await gateway.shown()) {
        if (id === SUMMARY || !(data.about || data.task)) continue;
        shown.delete(id);
        await gateway.clear(id);
      }
    },

    endCatchUp() {
      due = [...due, ...missed.splice(0)];
    },

    /** Brings the notifications and the badge up to date. Gives the cursor of the latest news. */
    async update() {
      if (deleted.length > 0) await redrawWithout(deleted.splice(0));
      const notices = due.splice(0);
      await showDue(notices.filter((notice) => isNews(notice) && !isShown(notice)));
      await clearSettled();
      if (me()) await updateBadge();
      return notices.at(-1)?.cursor;
    },
  };
}
