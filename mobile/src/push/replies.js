import { t } from 'i18next';
import { errorMessage } from '../i18n';
import { selectQueue, sendMessage } from '../redux/sendQueue';
import { selectMe } from '../redux/session';
import { unsentNotification } from './wording';

/** Replies typed into a notification. No bubble is in sight, so one that is stuck is notified. */
export function createReplies({ store, ready, sync }, gateway) {
  const awaited = new Set();

  return {
    async send({ id, data }, text) {
      await ready;
      const { agentId, conversationId, seenSeq } = data.replyTo;
      await gateway.clear(id);
      if (!text.trim() || selectMe(store.getState())?.id !== agentId) return;

      const clientId = await store.dispatch(sendMessage(conversationId, { text, seenSeq }));
      awaited.add(clientId);
      await sync();
      const entry = selectQueue(store.getState()).find((one) => one.clientId === clientId);
      if (!entry) return;
      const reason = entry.problem ? errorMessage(t, entry.problem) : t('push.unsentOffline');
      await gateway.show(unsentNotification(clientId, conversationId, reason));
    },

    async noteState({ clientId, conversationId, state, failureCode, failureReason }) {
      if (state === 'sending' || !awaited.delete(clientId)) return;
      const reason = errorMessage(t, { code: failureCode, message: failureReason });
      const notification = unsentNotification(clientId, conversationId, reason);
      await (state === 'failed' ? gateway.show(notification) : gateway.clear(notification.id));
    },
  };
}
