import { t } from 'i18next';
import { looksLikeShortcut } from '../../../rules/savedReplies.js';
import { errorMessage } from '../i18n';
import { selectConversation } from '../redux/conversations';
import { returnToDraft } from '../redux/drafts';
import { selectOnScreenConversationId } from '../redux/presence';
import { selectQueue, sendMessage } from '../redux/sendQueue';
import { selectMe } from '../redux/session';
import { toastShown } from '../redux/toast';
import { unsentNotification } from './wording';

const unsentKey = (failureCode) =>
  failureCode === 'outcome_unknown' ? 'push.unsentTo' : 'message.notSentTo';

/** Sends replies typed into a notification, and tells of any reply that fails out of sight. */
export function createReplies({ store, ready, sync }, gateway) {
  const awaited = new Set();

  return {
    async send({ id, data }, text) {
      await ready;
      const { agentId, conversationId, seenSeq } = data.replyTo;
      await gateway.clear(id);
      if (!text.trim() || selectMe(store.getState())?.id !== agentId) return;
      // A notification can neither offer saved replies nor ask, so the chat does.
      if (looksLikeShortcut(text)) {
        store.dispatch(returnToDraft(conversationId, text));
        await gateway.show(unsentNotification(id, conversationId, t('message.shortcutKept')));
        return;
      }

      const clientId = await store.dispatch(sendMessage(conversationId, { text, seenSeq }));
      awaited.add(clientId);
      await sync();
      const entry = selectQueue(store.getState()).find((one) => one.clientId === clientId);
      if (!entry) return;
      const reason = entry.problem ? errorMessage(t, entry.problem) : t('push.unsentOffline');
      await gateway.show(unsentNotification(clientId, conversationId, reason));
    },

    async noteState({
      clientId,
      conversationId,
      sentBy,
      state,
      failureCode,
      failureReason,
      discardedAt,
    }) {
      const me = selectMe(store.getState());
      if (sentBy !== me.id) return;
      const reason = errorMessage(t, { code: failureCode, message: failureReason });
      const notification = unsentNotification(clientId, conversationId, reason);
      if (failureCode === 'outcome_unknown') notification.title = t('message.mayNotHaveArrived');
      if (discardedAt) return gateway.clear(notification.id);
      if (state === 'sent' && awaited.delete(clientId)) await gateway.clear(notification.id);
      if (state !== 'failed' || selectOnScreenConversationId(store.getState()) === conversationId)
        return;

      const name = selectConversation(store.getState(), conversationId)?.customer.name;
      store.dispatch(toastShown(t(unsentKey(failureCode), { name: name ?? t('held.aCustomer') })));
      if (me.pushEnabled) awaited.add(clientId);
      if (awaited.has(clientId)) await gateway.show(notification);
    },
  };
}
