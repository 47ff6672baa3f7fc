import { chromium, expect } from '@playwright/test';
import { fillSignIn, openChat, openTab, sendReply, shown } from '../e2e/support.js';
import { DRAFT, LEAD, QUEUED } from '../server/test/support/releaseData.js';
import { findBrowser } from './browser.js';

/** What the web app has stored once the lead has looked around, and then written with `server` gone. */
export async function deviceData(server, answers) {
  const [order] = answers.orders.items;
  const chat = answers.conversations.items.find(
    ({ channel, assigneeId, status }) => channel === 'telegram' && !assigneeId && status === 'open',
  );
  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    const stored = () => page.evaluate('({ ...localStorage })');
    const untilStored = (text) =>
      expect.poll(async () => JSON.stringify(await stored()), { timeout: 60_000 }).toContain(text);

    await page.goto(server.url);
    await fillSignIn(page, LEAD);
    await untilStored('inbox(');
    for (const [path, query] of [
      [`orders/${order.id}`, 'order('],
      [`customers/${order.customerId}`, 'customerDeals('],
      ['saved-replies', 'savedReplies('],
      ['contacts', 'customers('],
      ['orders', 'orders({})'],
      ['board', 'board('],
    ]) {
      await page.goto(`${server.url}/app/${path}`);
      await untilStored(query);
    }
    await openTab(page, 'Inbox');
    await openChat(page, chat.customer.name);
    await untilStored(answers.messages.findLast((one) => one.conversationId === chat.id).id);

    await server.stop();
    await sendReply(page, QUEUED);
    await shown(page, QUEUED).waitFor();
    await page.getByRole('textbox', { name: 'Message' }).fill(DRAFT);
    await untilStored(DRAFT);
    return await stored();
  } finally {
    await browser.close();
  }
}
