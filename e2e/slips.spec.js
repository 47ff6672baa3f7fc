import { addSimulatedAccount, connectSimulatedAccounts } from '../server/cli/demo/wiring.js';
import { expect, inboxRow, sendReply, shown, test } from './support.js';
import { button, choose, openChat } from './teamwork.js';
import { edit } from './moments.js';

test('a reply that is refused after its chat was closed is told of, and reopens it', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', { name: 'Lina' });
  const mai = await phoneOf('mai');
  await openChat(mai, 'Lina');
  await sendReply(mai, 'It ships today');
  await expect(shown(mai, 'Sent')).toBeVisible();
  await button(mai, 'Status: Open').click();
  await choose(mai, 'Closed');
  await button(mai, 'Back').click();
  await expect(shown(mai, 'All caught up')).toBeVisible();

  await lina.post(lina.eventOf('receiptEvent', lina.latest(), 'failed'));

  await expect(mai.getByRole('alert')).toContainText('Your reply to Lina was not sent');
  await expect(inboxRow(mai, 'Lina')).toHaveAccessibleName(/Not sent.*Open.*Waiting/);
});

test("the browser's Back asks before dropping a hand-off note", async ({ shop, phoneOf }) => {
  await shop.chat('telegram', { name: 'Lina' });
  const lead = await phoneOf('somchai');
  await openChat(lead, 'Lina');
  await button(lead, 'Assign: Unassigned').click();
  await choose(lead, 'Dara');
  await edit(lead.getByLabel('Note (optional)'), 'She paid already');

  await lead.goBack();
  await button(lead, 'Keep editing').click();

  await expect(lead.getByLabel('Note (optional)')).toHaveValue('She paid already');
});

test('with two accounts on a channel, a chat says which it is on', async ({ shop, phoneOf }) => {
  const { server, simulator, organization } = shop;
  await addSimulatedAccount(server, simulator, organization.id, 'whatsapp', 'Wholesale');
  await connectSimulatedAccounts(server, simulator, organization.id);
  await shop.chat('whatsapp', { name: 'Lina' });
  await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai');

  await expect(inboxRow(mai, 'Lina')).toContainText('Lotus Tea');
  await expect(inboxRow(mai, 'Niran')).not.toContainText('Lotus Tea');
  await openChat(mai, 'Lina');
  await expect(mai.getByRole('link', { name: 'Customer page of Lina' })).toContainText('Lotus Tea');
});
