import { expect, inboxRow, sendReply, shown, test } from './support.js';

const BANNER = 'Messenger needs reconnecting';

test('a revoked token shows everyone a banner, which goes once it is fixed', async ({
  shop,
  phoneOf,
  page: platform,
}) => {
  const lina = await shop.chat('messenger');
  await shop.chat('telegram', { name: 'Niran' });
  const [dara, mai] = [await phoneOf('dara'), await phoneOf('mai')];
  await platform.goto(`${shop.simulator.url}/accounts.html`);
  const messenger = platform.getByRole('group', { name: /^Messenger/ });

  await messenger.getByRole('button', { name: 'Revoke its token' }).click();
  await expect(messenger.getByRole('button', { name: 'Accept its token again' })).toBeVisible();
  await inboxRow(dara, 'Lina Tran').click();
  await sendReply(dara, 'Yes, we deliver');
  await expect(shown(dara, BANNER)).toBeVisible();
  await expect(mai.getByRole('alert').filter({ hasText: BANNER })).toContainText('Lotus Tea');

  await inboxRow(mai, 'Niran').click();
  await expect(mai.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(shown(mai, BANNER)).toBeHidden();
  await mai.getByRole('button', { name: 'Back' }).click();
  await expect(shown(mai, BANNER)).toBeVisible();

  await messenger.getByRole('button', { name: 'Accept its token again' }).click();
  await expect(messenger.getByRole('button', { name: 'Revoke its token' })).toBeVisible();
  await dara.getByRole('button', { name: 'Retry' }).click();
  await lina.untilReply('Yes, we deliver');
  await expect(shown(dara, BANNER)).toBeHidden();
  await expect(shown(mai, BANNER)).toBeHidden();
});
