import { expect, inboxRow, sendReply, shown, test } from './support.js';

const CHANNELS = ['Messenger', 'Telegram', 'TikTok', 'WhatsApp'];

async function writeAsNewCustomer(simulator, channel, name, text) {
  await simulator.getByLabel('Channel').selectOption({ label: channel });
  await simulator.getByLabel('Name').fill(name);
  await simulator.getByRole('button', { name: 'New customer' }).click();
  await expect(simulator.getByRole('heading', { name: `${name} · ${channel}` })).toBeVisible();
  await simulator.getByRole('textbox', { name: 'Message' }).fill(text);
  await simulator.getByRole('button', { name: 'Send', exact: true }).click();
}

test('customers on four channels reach two browsers live, get replies, and all outlasts a restart', async ({
  shop,
  phoneOf,
  page: simulator,
}) => {
  const [mai, dara] = [await phoneOf('mai'), await phoneOf('dara')];
  const rowOn = (page, channel) => page.getByRole('button', { name: new RegExp(`, ${channel},`) });
  await simulator.goto(shop.simulator.url);

  for (const channel of CHANNELS) {
    await writeAsNewCustomer(simulator, channel, 'Lina', `Hello on ${channel}`);
    for (const page of [mai, dara])
      await expect(rowOn(page, channel)).toContainText(`Hello on ${channel}`);

    await rowOn(mai, channel).click();
    await sendReply(mai, `Welcome on ${channel}`);
    await expect(shown(mai, /^(Sent|Delivered|Read)$/)).toBeVisible();
    await expect(simulator.getByText(`Welcome on ${channel}`)).toBeVisible();
    await expect(rowOn(dara, channel)).toHaveAccessibleName(/Assigned to Mai/);
    await mai.getByRole('button', { name: 'Back' }).click();
  }

  await shop.restart();
  await dara.reload();
  for (const channel of CHANNELS)
    await expect(rowOn(dara, channel)).toContainText(`Welcome on ${channel}`);

  await simulator.getByRole('textbox', { name: 'Message' }).fill('Still there?');
  await simulator.keyboard.press('Enter');
  await expect(rowOn(mai, 'WhatsApp')).toContainText('Still there?');
});

test("a refused reply shows the platform's reason, and Retry sends it", async ({
  shop,
  phoneOf,
}) => {
  const niran = await shop.chat('telegram', { name: 'Niran' });
  niran.block();
  const mai = await phoneOf('mai');
  await inboxRow(mai, 'Niran').click();

  await sendReply(mai, 'Hello?');
  await expect(mai.getByText('bot was blocked by the user')).toBeVisible();
  await mai.getByRole('button', { name: 'Back' }).click();
  await expect(inboxRow(mai, 'Niran')).toHaveAccessibleName(/Not sent, You: Hello\?/);
  await inboxRow(mai, 'Niran').click();
  niran.block(false);
  await mai.getByRole('button', { name: 'Retry' }).click();

  await expect(shown(mai, 'Sent')).toBeVisible();
  expect(niran.replies()).toEqual(['Hello?']);
});
