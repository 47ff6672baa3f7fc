import { addAdministrator } from '../server/test/support/admin.js';
import { command } from '../server/test/support/command.js';
import { turnOnTwoStep } from '../server/test/support/twoStep.js';
import { openConsole, press, topDialog } from './console.js';
import { expect, openTab, test } from './support.js';
import { escapeSheet } from './moments.js';

test("an administrator looks after an agent's account and the shop's settings", async ({
  page,
  shop,
}) => {
  const { deviceKey } = (await shop.anyone.post('/auth/login', shop.credentials('dara'))).body;
  const onOwnPhone = (changes) =>
    shop.anyone.post('/auth/login', { ...shop.credentials('dara'), deviceKey, ...changes });
  await turnOnTwoStep(shop, shop.dara);
  for (let slip = 0; slip < 10; slip += 1) await onOwnPhone({ password: 'not the password' });
  expect((await onOwnPhone()).status).toBe(429);
  await openConsole(page, shop, await addAdministrator(shop));

  async function act(name) {
    await press(page, name);
    await press(topDialog(page), 'Confirm');
    await expect(page.getByRole('button', { name, exact: true })).toHaveCount(0);
  }
  await page.getByRole('button', { name: /dara@lotus.*Locked/ }).click();
  await page.getByRole('radio', { name: 'Team lead' }).click();
  await expect(page.getByRole('radio', { name: 'Team lead' })).toBeChecked();
  await act('Unlock');
  await act('Sign out everywhere');
  expect((await shop.dara.get('/me')).status).toBe(401);
  await act('Reset two-step');
  expect((await onOwnPhone()).body.agent.role).toBe('lead');
  await escapeSheet(page);

  await openTab(page, 'Organization');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await page.getByLabel('Shop name').fill('Trà Sen');
  await page.getByLabel('Currency').fill('vnd');
  await press(page, 'Save');
  await press(topDialog(page), 'Confirm');
  await expect(page.getByLabel('Currency')).toHaveValue('VND');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();

  const env = { BACKUP_PASSPHRASE: 'a long enough passphrase' };
  expect(await command(shop.storage, ['backup', 'shop.backup'], { env })).toMatchObject({
    code: 0,
  });
  await page.reload();
  await openTab(page, 'Organization');
  await expect(page.getByText(/^Last good backup:/)).toBeVisible();
  await expect(page.getByLabel('Shop name')).toHaveValue('Trà Sen');
});

test('an administrator checks, updates and removes a channel, and approves an owner', async ({
  page,
  shop,
}) => {
  const { simulator, accounts } = shop;
  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page, shop, await addAdministrator(shop));
  await openTab(page, 'Channels');
  const card = page.getByRole('group', { name: /^Telegram/ });

  await press(card, 'Check');
  await press(page, 'Done');
  await press(card, 'Update');
  await expect(page.getByLabel('Bot token')).toHaveValue('');
  await page.getByLabel('Name shown to the team').fill('Outlet');
  await press(page, 'Save');
  await press(page, 'Done');
  await expect(card).toContainText('Outlet');

  const hoa = simulator.owner(accounts.telegram.externalId, { name: 'Hoa', username: 'LotusTea' });
  await hoa.attach();
  await press(card, 'Telegram Business');
  await topDialog(page).getByRole('switch').click();
  await expect(topDialog(page).getByRole('switch')).toBeChecked();
  await escapeSheet(page);
  await hoa.customer({ name: 'Lina' }).write('Hello');
  await expect(card).toContainText('Last message:');

  await press(card, 'Remove');
  await press(topDialog(page), 'Remove');
  await expect(card).toHaveCount(0);
  expect(await shop.mai.inbox()).toHaveLength(1);
});
