import fs from 'node:fs';
import { connectConsoleToSimulator } from '../server/cli/demo/simulatedAccounts.js';
import { readSettings } from '../server/core/settings.js';
import { startServer } from '../server/server.js';
import { offerSetup } from '../server/services/admin/firstRun.js';
import { addAdministrator } from '../server/test/support/admin.js';
import { PASSWORD } from '../server/test/support/shop.js';
import { emptyStorage } from '../server/test/support/storage.js';
import { codeFor } from '../server/test/support/twoStep.js';
import { startSimulator } from '../simulator/index.js';
import { givePasswordAgain, openConsole, press, topDialog } from './console.js';
import { expect, fillSignIn, openChat, openTab, sendReply, test as base } from './support.js';

const test = base.extend({
  /** A server with no organization, and the link that `serve` would print. */
  // eslint-disable-next-line no-empty-pattern
  installation: async ({}, use) => {
    const storage = await emptyStorage();
    const simulator = await startSimulator();
    const server = await startServer(readSettings(storage.env));
    connectConsoleToSimulator(server, simulator);
    await use({
      simulator,
      link: `${server.url}/console/#setup=${await offerSetup(server.context)}`,
    });
    await server.stop();
    await simulator.stop();
    await storage.remove();
  },
});

test.use({ timezoneId: 'Asia/Ho_Chi_Minh' });

async function fill(page, fields) {
  for (const [label, text] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(text);
}

test('the printed link leads to an answered Telegram message, and works once', async ({
  page,
  installation: { simulator, link },
}) => {
  await page.goto(link);
  await expect(page.getByLabel('Country')).toHaveValue('VN');
  await fill(page, {
    'Shop name': 'Lotus Tea',
    'Organization code': 'Lotus',
    'Time zone': 'Asia/Ho_Chi_Minh',
    Currency: 'vnd',
    'Your name': 'Linh',
    'E-mail': 'linh@lotus.example',
    Password: 'qwertyuiop',
  });
  await press(page, 'Continue');
  await expect(page.getByText(/too easy to guess/)).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await press(page, 'Continue');

  const key = await page.getByText(/^([A-Z2-7]{4} ){3,}/).textContent();
  expect(page.url()).not.toContain('#setup');
  await fill(page, { '6-digit code': codeFor({ now: Date.now }, key) });
  await press(page, 'Turn on');
  await press(page, 'I have saved them');

  const bot = simulator.openAccount('telegram', 'Lotus Tea');
  await page.getByRole('button', { name: /^Connect Telegram/ }).click();
  await fill(page, { 'Bot token': 'not a token' });
  await press(page, 'Check and connect');
  await expect(page.getByText(/must look like 123456/)).toBeVisible();
  await fill(page, { 'Bot token': bot.settings.botToken });
  await press(page, 'Check and connect');
  await press(page, 'Done');
  const niran = simulator.customer(bot.id, { name: 'Niran' });
  await niran.write('Are you open?');
  await expect(page.getByText(/^Last message:/)).toBeVisible();

  await press(page, 'Next: your agents');
  await press(page, 'Add an agent');
  await fill(page, { Name: 'Mai', 'E-mail': 'mai@lotus.example' });
  await press(page, 'Create account');
  await expect(page.getByRole('img', { name: 'QR code of the app’s address' })).toBeVisible();
  await press(page, 'Done');

  await press(page, 'Open the inbox');
  await sendReply(await openChat(page, 'Niran'), 'Until nine');
  await niran.untilReply('Until nine');

  await page.goto(link);
  await expect(page.getByText(/This link was used/)).toBeVisible();
});

test('on a phone, an administrator removes a leaver, moves customers in and out, and erases one', async ({
  page,
  shop,
  phoneOf,
}) => {
  const chat = await shop.chat('telegram', { name: 'Niran Chaiyo' });
  await shop.mai.reply(chat.id, 'One moment');
  await openConsole(page, shop, await addAdministrator(shop));

  shop.passTime(11 * 60_000);
  await page.getByRole('button', { name: /mai@lotus/ }).click();
  await press(page, 'Disable');
  await page.getByRole('radio', { name: /Dara/ }).click();
  await press(topDialog(page), 'Disable');
  await givePasswordAgain(page);
  await expect(page.getByRole('button', { name: /mai@lotus.*Disabled/ })).toBeVisible();
  expect((await shop.dara.conversation(chat.id)).assigneeId).toBe(shop.dara.id);

  await openTab(page, 'Customers');
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from('Họ tên;SĐT;Tuổi\nLina Tran;090 123 4567;30\nKhoa;12;41\n');
  await (await choosing).setFiles({ name: 'shop.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText(/^Row 3:/)).toBeVisible();
  await expect(page.getByText('Tuổi: not used')).toBeVisible();
  expect((await shop.dara.get('/customers?q=Lina')).body.items).toEqual([]);
  await press(page, 'Import');
  await expect(page.getByText('Imported: 1 added, 0 already known, 1 refused.')).toBeVisible();

  shop.passTime(11 * 60_000);
  const downloading = page.waitForEvent('download');
  await press(page, 'CSV file');
  await givePasswordAgain(page);
  expect(fs.readFileSync(await (await downloading).path(), 'utf8')).toContain('Lina Tran');

  const dara = await openChat(await phoneOf('dara'), 'Niran Chaiyo');
  await page.getByRole('searchbox').fill('niran');
  await page.getByRole('button', { name: /Niran Chaiyo/ }).click();
  await page.getByRole('switch').click();
  await press(page, 'Erase for good');
  await expect(page.getByText('No results')).toBeVisible();
  await expect(dara.getByText('This customer has been erased')).toBeVisible();
  await expect(dara.getByText(/Niran|One moment/)).toHaveCount(0);

  await openTab(page, 'Audit log');
  await page.getByRole('radio', { name: 'Customers' }).click();
  await expect(page.getByText(/^Customers? (imported|exported|erased)$/)).toHaveCount(3);
  await expect(page.getByText('Agent disabled')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Niran|admin\/|audit/,
  );
});

test("a lead without the right is turned away, and the agents' app holds none of the console", async ({
  page,
  shop,
}) => {
  await page.goto(`${shop.url}/console/`);
  await fillSignIn(page, shop.credentials('somchai'));
  await expect(page.getByText(/is not an administrator/)).toBeVisible();

  const scripts = [];
  page.on('response', (answer) => answer.url().endsWith('.js') && scripts.push(answer.url()));
  await press(page, 'Open the inbox');
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  expect(scripts).not.toEqual([]);
  for (const url of scripts) expect(await (await fetch(url)).text()).not.toContain('/admin/');
});

test("WhatsApp's alert template and its daily cap are chosen", async ({ page, shop }) => {
  await openConsole(page, shop, await addAdministrator(shop));
  await openTab(page, 'Channels');
  await press(page, 'Alert template');
  const template = page.getByRole('radio', { name: /^follow_up/ });
  const cap = page.getByLabel('At most this many a day');
  await template.click();
  await cap.fill('1.000');
  await press(page, 'Save');
  await expect(cap).toHaveCount(0);

  await page.reload();
  await press(page, 'Alert template');
  await expect(template).toBeChecked();
  await expect(cap).toHaveValue('1000');
});
