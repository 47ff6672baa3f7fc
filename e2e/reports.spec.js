import fs from 'node:fs';
import { answered } from '../server/test/support/messages.js';
import { postOrder } from '../server/test/support/records.js';
import { press } from './console.js';
import { expect, inboxRow, openTab, test } from './support.js';

test('a lead reads, narrows and exports the report, and a figure opens its chats', async ({
  shop,
  phoneOf,
}) => {
  const chat = await shop.chat('telegram', { name: 'Niran' });
  await answered(shop.mai, chat, 'Yes');
  await postOrder(shop.mai, chat.customerId, { conversationId: chat.id });
  const page = await phoneOf('somchai');
  const figure = (name) => page.getByRole('radio', { name });
  await openTab(page, 'Board');
  await press(page, 'Reports');

  await figure(/^Sales \$301.00 Up from \$0.00/).click();
  await expect(page.getByText(/^Highest: \$301.00/)).toHaveCount(2);
  await page.getByRole('button', { name: /^Dara New chats/ }).click();
  await expect(figure(/^Sales \$0.00/)).toBeVisible();
  await press(page, 'Dara');

  await press(page, 'Export this report');
  const downloading = page.waitForEvent('download');
  await press(page, 'CSV file');
  expect(fs.readFileSync(await (await downloading).path(), 'utf8')).toMatch(/Mai"?,1,1,.*,301,100/);

  await figure('Dates').click();
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await expect(page.getByText('The first day comes after the last')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await expect(page.getByText('Nothing in this period')).toHaveCount(2);

  await shop.chat('messenger', { name: 'Hannah' });
  await press(page, 'Waiting 1');
  await expect(inboxRow(page, 'Hannah')).toBeVisible();
  await expect(inboxRow(page, 'Niran')).toHaveCount(0);

  const agents = await phoneOf('mai');
  await openTab(agents, 'Board');
  await expect(agents.getByText('+301')).toBeVisible();
  await expect(agents.getByRole('button', { name: 'Reports' })).toHaveCount(0);
});
