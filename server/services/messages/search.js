import { messageReadings } from '../../../rules/messageSearch.js';
import { found } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';

// Small enough that a customer's message never waits long behind it on SQLite.
const BATCH = 250;
// A shorter queue is not worth a commit at once: a search indexes a batch before it looks.
const LONG_QUEUE = 50;
const LOOKED_AT = 5000;

const indexBatch = ({ messageSearch }) => messageSearch.catchUp(BATCH);

/** Indexes a batch of new, edited or older messages. Tells whether more are due at once. */
export async function indexMessages({ store }) {
  const { messagesToIndex } = store.installation();
  const { orgId, length, total } = await messagesToIndex.longestQueue(LOOKED_AT);
  if (orgId) await store.transactionBeside(orgId, indexBatch);
  if (length >= LONG_QUEUE || total === LOOKED_AT) return true;
  if (!(await messagesToIndex.hasHistoryLeft())) return false;
  await store.installationTransaction((tx) => tx.messagesToIndex.addHistory(BATCH));
  return true;
}

/** Messages and notes that hold every word of `q`, newest first, the very latest included. */
export async function searchMessages({ store, log }, agent, { q, ...query }) {
  const { conversations, messageSearch, organization } = store.read(agent.orgId);
  if (query.conversationId) found(await conversations.get(query.conversationId));
  const readings = messageReadings(q, await organization.countryFor(q));
  if (readings.length === 0) return { items: [], nextCursor: null };

  // Under the organization's lock none is left out. On a full disk, what is already indexed can still be found.
  if (await messageSearch.isBehind())
    await store
      .transaction(agent.orgId, indexBatch)
      .catch((err) => log.error({ err }, 'indexing failed'));
  return viewPage(await messageSearch.page({ ...query, readings }), messageSearch.view);
}

/** A conversation's messages that hold a photo or file, newest first. */
export async function listFiles({ store }, agent, conversationId, paging) {
  const { conversations, messageFiles, messages } = store.read(agent.orgId);
  found(await conversations.get(conversationId));
  return viewPage(await messageFiles.page(conversationId, paging), messages.view);
}
