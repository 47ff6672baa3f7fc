import { expect, test } from 'vitest';
import { openShop } from './support/index.js';

test('each run is on the database that it is named for', async ({ task }) => {
  const { server } = await openShop();
  expect(Boolean(server.context.settings.databaseUrl)).toBe(task.file.projectName === 'postgres');
});

test('a change that fails leaves nothing behind and costs those that share its commit nothing', async () => {
  const { server, organization } = await openShop();
  const { store } = server.context;
  const add = (name, after) =>
    store.change(organization.id, async ({ customers }) => {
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
