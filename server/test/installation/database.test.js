import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';

test('each run is on the database that it is named for', async ({ task }) => {
  const { server } = await openShop();
  expect(Boolean(server.context.settings.databaseUrl)).toBe(task.file.projectName === 'postgres');
});

test('a change that fails leaves nothing behind and costs those that share its commit nothing', async () => {
  const { server, organization } = await openShop();
  const { store } = server.context;
  const add = (name, after) =>
    store.transaction(organization.id, async ({ customers }) => {
      await customers.add({
        name,
        namedBy: 'agent',
        phoneE164: `+8490000000${name}`,
        source: 'walk_in',
      });
      await after?.(customers);
    });
  const clash = (customers) =>
    customers.add({ name: 'x', namedBy: 'agent', phoneE164: '+84900000001', source: 'walk_in' });

  const outcomes = await Promise.allSettled([add('1'), add('2', clash), add('3')]);
  const { customers } = store.read(organization.id);
  const stored = await Promise.all(
    ['1', '2', '3'].map((n) => customers.byPhone(`+8490000000${n}`)),
  );

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(stored.map((customer) => customer?.name)).toEqual(['1', undefined, '3']);
});

const note = (conversationId, seq, text) => ({
  conversationId,
  seq,
  text,
  kind: 'note',
  direction: 'out',
  state: 'sent',
});

test('a write that fails as the last step of a change fails just that change, events included', async () => {
  const shop = await openShop();
  const { id } = await shop.chat('telegram');
  const { store } = shop.server.context;
  const orgId = shop.organization.id;
  const add = (seq, text) =>
    store.transaction(orgId, async ({ conversations, messages, events }) => {
      await conversations.get(id);
      events.add('noted', text);
      await messages.add(note(id, seq, text));
    });

  await expect(add(1, 'clash alone')).rejects.toThrow(/unique/i);
  const outcomes = await Promise.allSettled([
    add(2, 'first'),
    add(2, 'clash'),
    add(3, 'second'),
    add(3, 'last clash'),
  ]);
  const noted = (await store.read(orgId).events.after(0, 100)).filter(
    ({ type }) => type === 'noted',
  );

  expect(outcomes.map(({ reason }) => /unique/i.test(reason))).toEqual([false, true, false, true]);
  expect((await shop.mai.messages(id)).map(({ text }) => text)).toEqual([
    'Hello',
    'first',
    'second',
  ]);
  expect(noted.map(({ data }) => JSON.parse(data))).toEqual(['first', 'second']);
});

test('no change is acknowledged when the events of its commit cannot be stored', async () => {
  const shop = await openShop();
  const { id } = await shop.chat('telegram');
  const change = shop.server.context.store.transaction(
    shop.organization.id,
    async ({ messages, events }) => {
      await messages.add(note(id, 2, 'lost with its event'));
      events.add(null);
    },
  );

  await expect(change).rejects.toThrow(/null/i);
  expect(await shop.mai.messages(id)).toHaveLength(1);
});

test('a new message is given back just as it is stored', async () => {
  const shop = await openShop();
  const { id } = await shop.chat('telegram');

  await shop.server.context.store.transaction(shop.organization.id, async ({ messages }) => {
    const added = await messages.add({ ...note(id, 2, 'Hi'), sentBy: undefined });
    expect(added).toStrictEqual(await messages.get(added.id));
  });
});

test('a conversation changed twice from one reading is announced with its stored version', async () => {
  const shop = await openShop();
  const { id } = await shop.chat('telegram');

  await shop.server.context.store.transaction(shop.organization.id, async ({ conversations }) => {
    const read = await conversations.get(id);
    await conversations.update(read, { lastMessagePreview: 'One' });
    const { version } = await conversations.update(read, { lastMessagePreview: 'Two' });
    expect(version).toBe((await conversations.get(id)).version);
  });
});

test('whichever changes of a commit fail, and however, just the others are stored', async () => {
  const shop = await openShop();
  const { id } = await shop.chat('telegram');
  const { store } = shop.server.context;
  const orgId = shop.organization.id;
  const steps = {
    read: ({ conversations }) => conversations.get(id),
    write: ({ identities }, chat) => identities.add(chat, ['another']),
    clash: ({ messages }) => messages.add(note(id, 1, 'clash')),
    refuse: () => Promise.reject(new Error('refused')),
  };
  const chat = await steps.read(store.read(orgId));
  const plan = fc.array(fc.constantFrom('read', 'write', ...Object.keys(steps)), { maxLength: 3 });
  let seq = 1;

  await fc.assert(
    fc.asyncProperty(fc.array(plan, { minLength: 1, maxLength: 6 }), async (plans) => {
      const notes = plans.map(() => ({ ...note(id, (seq += 1), 'Hi'), clientId: String(seq) }));
      const outcomes = await Promise.allSettled(
        plans.map((names, at) =>
          store.transaction(orgId, async (change) => {
            await change.messages.add(notes[at]);
            for (const name of names) await steps[name](change, chat);
          }),
        ),
      );
      const stored = notes.map(({ clientId }) =>
        store.read(orgId).messages.byClientId(id, clientId),
      );

      const sound = plans.map((names) => !names.includes('clash') && !names.includes('refuse'));
      expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual(sound);
      expect((await Promise.all(stored)).map(Boolean)).toEqual(sound);
    }),
    { seed: 1, numRuns: 150 },
  );
});
