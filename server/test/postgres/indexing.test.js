import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../core/settings.js';
import { messageIndexOf } from '../../db/messageIndex.js';
import { openContext } from '../../services/installation/context.js';
import { openShop } from '../support/index.js';
import { gate } from '../support/messages.js';

/** A chat with one message that waits for the index, in a shop whose jobs are not running. */
async function withUnindexedMessage() {
  const shop = await openShop();
  const orgId = shop.organization.id;
  const { id: conversationId } = await shop.chat('whatsapp');
  await shop.stopServer();
  const { store, close } = await openContext(readSettings(shop.storage.env));
  onTestFinished(close);
  const add = (seq, text) =>
    store.transaction(orgId, ({ messages }) =>
      messages.add({ conversationId, seq, text, direction: 'in', state: 'received' }),
    );
  const message = await add(2, 'Two kettles');
  const find = (word) =>
    messageIndexOf(store.read(orgId).db).find(orgId, { terms: [word], before: 2 ** 53, limit: 5 });
  return {
    add,
    isIndexed: async (word) => (await find(word)).length > 0,
    index: (beforeCommit) =>
      store.transactionBeside(orgId, async ({ messageSearch }) => {
        await messageSearch.catchUp(10);
        await beforeCommit?.();
      }),
    edit: (beforeCommit) =>
      store.transaction(orgId, async ({ messages }) => {
        await messages.update(message, { text: 'Three cups' });
        await beforeCommit?.();
      }),
  };
}

/** Starts `transaction` and keeps it open until the function that this gives is called. */
async function keptOpen(transaction) {
  const commit = gate();
  const outcome = transaction(commit.wait);
  await commit.reached;
  return () => {
    commit.open();
    return outcome;
  };
}

test('indexing holds up no new message, and an edit meanwhile takes the old words out', async () => {
  const { add, edit, index, isIndexed } = await withUnindexedMessage();
  const finishIndexing = await keptOpen(index);

  await add(3, 'And a teapot');
  await Promise.all([edit(), finishIndexing()]);

  expect(await isIndexed('kettles')).toBe(false);
  await index();
  expect([await isIndexed('cups'), await isIndexed('teapot')]).toEqual([true, true]);
});

test('a message that is being edited is left for the next batch', async () => {
  const { edit, index, isIndexed } = await withUnindexedMessage();
  const finishEditing = await keptOpen(edit);

  await index();
  await finishEditing();

  expect(await isIndexed('kettles')).toBe(false);
  await index();
  expect(await isIndexed('cups')).toBe(true);
});
