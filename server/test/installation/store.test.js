import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';

test('using the store inside a transaction throws, and the server goes on', async () => {
  const { server, organization, mai } = await openShop();
  const { store } = server.context;
  const misuses = [
    () => store.read(organization.id).agents.list(),
    () => store.installation().organizations.cursors(),
    () => store.transaction(organization.id, () => {}),
  ];

  for (const misuse of misuses) {
    const outcome = store.transaction(organization.id, ({ agents }) => agents.list().then(misuse));
    await expect(outcome).rejects.toThrow('Inside a transaction');
  }
  expect((await mai.get('/agents')).status).toBe(200);
});
