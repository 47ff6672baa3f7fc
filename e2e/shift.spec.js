import { expect, inboxRow, openTab, sendReply, shown, test } from './support.js';
import { button, choose, openChat, replyBox, slowLine } from './teamwork.js';

const sees = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

async function setStatus(page, name) {
  await page.getByRole('button', { name: /^Status:/ }).click();
  await choose(page, name);
}

test('two agents and a lead play a shift', async ({ shop, phoneOf }) => {
  const [mai, dara, lead] = [await phoneOf('mai'), await phoneOf('dara'), await phoneOf('somchai')];
  const line = await slowLine(dara);
  const lina = await shop.chat('whatsapp', { name: 'Lina' }, 'Do you have size M?');
  const leadsRow = inboxRow(lead, 'Lina');

  await test.step('both reach for one chat, and one wins', async () => {
    await expect(lead.getByRole('radio', { name: 'Unassigned 1' })).toBeVisible();
    await openChat(mai, 'Lina');
    await openChat(dara, 'Lina');
    await sees(mai, 'Dara is viewing');
    line.hold();
    await button(mai, 'Take').click();
    await sees(mai, 'Mai took this conversation');
    await button(dara, 'Take').click();
    await sees(dara, 'Mai already has this conversation');
    line.release();
    await expect(button(dara, 'Assign: Mai')).toBeVisible();
    await expect(lead.getByRole('radio', { name: 'Unassigned 0' })).toBeVisible();
  });

  await test.step('the others see her typing', async () => {
    for (const page of [dara, lead]) {
      await expect(async () => {
        await replyBox(mai).press('a');
        await expect(shown(page, 'Mai is typing…')).toBeVisible({ timeout: 2000 });
      }).toPass();
    }
    await sendReply(mai, 'Let me check');
  });

  await test.step('she hands it off with a note', async () => {
    await button(mai, 'Assign: Mai').click();
    await choose(mai, 'Dara');
    await mai.getByLabel('Note (optional)').fill('Size M is in the back room');
    await button(mai, 'Hand off').click();
    await sees(dara, 'Mai handed this to Dara');
    await sees(dara, 'Size M is in the back room');
    await expect(leadsRow).toHaveAccessibleName(/Assigned to Dara/);
  });

  await test.step('a reply that the lead has overtaken is held', async () => {
    await openChat(lead, 'Lina');
    // For two seconds Mai's reply counts as unnoticed, and would itself hold theirs.
    for (const page of [lead, dara]) {
      await expect(shown(page, 'Let me check')).toBeVisible();
      await page.clock.setSystemTime(Date.now() + 2500);
    }
    line.hold();
    await sendReply(lead, 'Yes, we have M');
    await button(lead, 'Send reply').click();
    await lina.untilReply('Yes, we have M');
    await sendReply(dara, 'We have M in blue');
    line.release();
    await sees(dara, 'Somchai replied first, so yours has not been sent.');
    expect(lina.replies()).toEqual(['Let me check', 'Yes, we have M']);
    await button(dara, 'Send anyway').click();
    await lina.untilReply('We have M in blue');
    await button(lead, 'Back').click();
  });

  await test.step('a Close must have seen the newest message', async () => {
    await button(dara, 'Status: Open').click();
    await lina.write('Thank you');
    await choose(dara, 'Closed');
    await sees(dara, 'The customer has written again');
    await expect(shown(dara, 'Thank you')).toBeVisible();
    await setStatus(dara, 'Closed');
    await sees(mai, 'Dara closed this conversation');
    await sees(lead, 'All caught up');
  });

  await test.step('the customer reopens it', async () => {
    await lina.write('And in red?');
    await expect(leadsRow).toHaveAccessibleName(/And in red\?, Open, Assigned to Dara, Waiting/);
    await sees(dara, 'Reopened by the customer');
    expect(lina.replies()).toEqual(['Let me check', 'Yes, we have M', 'We have M in blue']);
  });
});

test('a reply held while its sender is elsewhere is announced, and can be discarded', async ({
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
  await openTab(dara, 'Orders');

  line.release();
  await expect(dara.getByRole('alert').getByText('Your reply to Lina was not sent')).toBeVisible();
  await openTab(dara, 'Inbox');
  await button(dara, 'Review').click();
  await button(dara, 'Discard').click();

  await expect(shown(dara, 'Hi there')).toBeHidden();
  await expect.poll(lina.replies).toEqual(['Hello Lina']);
});

test('a note written offline arrives as a note and changes nothing else', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', { name: 'Lina' });
  const dara = await phoneOf('dara');
  await openChat(dara, 'Lina');
  await expect(shown(dara, 'New messages')).toBeVisible();
  await shop.stopServer();
  await sees(dara, 'You are offline');

  await choose(dara, 'Note');
  const box = dara.getByRole('textbox', { name: 'Note for the team' });
  await box.fill('PlatformRejection delivery twice @so');
  await box.press('Enter');
  await expect(box).toHaveValue('PlatformRejection delivery twice @Somchai ');
  await box.press('Enter');
  await shop.restart();

  await expect
    .poll(async () => (await shop.mai.messages(lina.id)).at(-1))
    .toMatchObject({ kind: 'note', mentions: [shop.somchai.id] });
  expect(await shop.mai.conversation(lina.id)).toMatchObject({
    assigneeId: null,
    waitingSince: expect.any(String),
  });
  expect(lina.replies()).toEqual([]);
});

test("a lead's saved reply and label reach an agent, who uses them", async ({ shop, phoneOf }) => {
  const lina = await shop.chat('telegram', { name: 'Lina' });
  await shop.chat('telegram', { name: 'Niran' });
  const [mai, lead] = [await phoneOf('mai'), await phoneOf('somchai')];
  await openTab(lead, 'Settings');
  await button(lead, 'Saved replies').click();
  await button(lead, 'Add saved reply').click();
  await lead.getByLabel('Shortcut').fill('hello');
  await lead.getByLabel('Text').fill('Hello {name}!');
  await button(lead, 'Save').click();
  await button(lead, 'Back').click();
  await button(lead, 'Labels').click();
  await button(lead, 'Add label').click();
  await lead.getByRole('textbox', { name: 'Name' }).fill('VIP');
  await button(lead, 'Save').click();

  await openChat(mai, 'Lina');
  await replyBox(mai).fill('/he');
  await button(mai, '/hello, Hello Lina!').click();
  await button(mai, 'Send').click();
  await lina.untilReply('Hello Lina!');
  await sendReply(mai, '/he');
  await expect(replyBox(mai)).toHaveValue('Hello Lina!');
  await button(mai, 'Conversation options').click();
  await button(mai, 'Labels').click();
  await mai.getByRole('checkbox', { name: 'VIP' }).click();
  await button(mai, 'Done').click();
  await button(mai, 'Conversation options').click();
  await button(mai, 'Mark unread').click();
  await expect(inboxRow(mai, 'Lina')).toHaveAccessibleName(/1 unread.*VIP/);

  await button(mai, 'Filter and sort').click();
  await choose(mai, 'VIP');
  await button(mai, 'Done').click();
  await mai.reload();
  await expect(mai.getByRole('radio', { name: 'All 1' })).toBeVisible();
  await expect(inboxRow(mai, 'Niran')).toBeHidden();

  await lead.getByRole('button', { name: 'VIP' }).click();
  await button(lead, 'Delete').click();
  await button(lead, 'Delete').last().click();
  await expect(inboxRow(mai, 'Niran')).toBeVisible();
});
