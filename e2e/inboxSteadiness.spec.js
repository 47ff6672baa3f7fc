import { expect, inboxRow, sendReply, shown, test } from './support.js';
import { button, choose, openChat, slowLine } from './teamwork.js';

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

/** Scrolls the list until `row` is its highest. */
async function scrollTo(page, row) {
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await row.evaluate((element) => element.scrollIntoView());
}

test('a scrolled list holds still while messages arrive, and shows them at the top', async ({
  shop,
  phoneOf,
}) => {
  const guests = [];
  for (let n = 0; n < 28; n += 1) guests.push(await shop.chat('whatsapp', { name: `Guest ${n}` }));
  const mai = await phoneOf('mai');
  const aimedAt = inboxRow(mai, 'Guest 12');
  const counted = (name) => expect(mai.getByRole('radio', { name })).toBeVisible();
  await inboxRow(mai, 'Guest 27').hover();
  await scrollTo(mai, inboxRow(mai, 'Guest 15'));
  // The next screenful is drawn once the list knows where it is.
  await expect(inboxRow(mai, 'Guest 8')).toBeAttached();
  const place = await topOf(aimedAt);
  const isStill = () => expect.poll(() => topOf(aimedAt)).toBe(place);

  await shop.chat('telegram', { name: 'Newcomer' });
  await counted('All 29');
  await isStill();

  await guests[0].write('From far below');
  await shop.dara.patch(`/conversations/${guests[25].id}`, { status: 'closed' });
  await counted('All 28');
  await isStill();

  await guests[15].write('From the highest row in view');
  await expect(inboxRow(mai, 'Guest 15')).not.toBeInViewport();
  await isStill();

  await openChat(mai, 'Guest 13');
  await sendReply(mai, 'On its way');
  await guests[13].untilReply('On its way');
  await button(mai, 'Back').click();
  await counted('Mine 1');
  await expect(aimedAt).toBeInViewport({ ratio: 1 });

  await aimedAt.hover();
  await expect(async () => {
    await mai.mouse.wheel(0, -3000);
    await expect(inboxRow(mai, 'Guest 13')).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [50] });
  await shop.chat('telegram', { name: 'Latecomer' });
  await expect(inboxRow(mai, 'Latecomer')).toBeInViewport({ ratio: 1 });

  await scrollTo(mai, aimedAt);
  await mai.getByRole('searchbox').fill('guest');
  await expect(inboxRow(mai, 'Guest 13')).toBeInViewport({ ratio: 1 });
});

test("a chat's controls fit a small phone whatever its assignee is called", async ({
  shop,
  phoneOf,
}) => {
  const displayName = 'Nguyễn Thị Phương Mai (ca chiều)';
  const lina = await shop.chat('telegram', { name: 'Lina' });
  await shop.mai.patch('/me', { displayName });
  await shop.mai.patch(`/conversations/${lina.id}`, { assigneeId: shop.mai.id, status: 'pending' });
  const mai = await phoneOf('mai', { viewport: { width: 360, height: 640 } });
  await openChat(mai, 'Lina');

  for (const name of [`Assign: ${displayName}`, 'Status: Pending', 'New order'])
    await expect(button(mai, name)).toBeInViewport({ ratio: 1 });

  await button(mai, `Assign: ${displayName}`).click();
  await choose(mai, '(you)');
  await expect(shown(mai, 'Dara')).toBeHidden();
});

test('a row tells of a reply that has not gone out, and a held one is announced once', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('telegram', { name: 'Lina' });
  const dara = await phoneOf('dara');
  const line = await slowLine(dara);
  await openChat(dara, 'Lina');
  await expect(shown(dara, 'New messages')).toBeVisible();
  line.hold();
  await shop.mai.reply(lina.id, 'Hello Lina');
  await sendReply(dara, 'Hi there');
  await button(dara, 'Back').click();
  await expect(inboxRow(dara, 'Lina')).toContainText('SendingHi there');

  line.release();
  await expect(inboxRow(dara, 'Lina')).toContainText('Not sent');
  expect(await dara.getByText('Your reply to Lina was not sent').count()).toBe(1);
});
