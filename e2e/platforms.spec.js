import sharp from 'sharp';
import { addAccount } from '../server/services/channelAccounts/accounts.js';
import { gate } from '../server/test/support/messages.js';
import { expect, inboxRow, openChat, openTab, sendReply, shown, test } from './support.js';

const button = (page, name) => page.getByRole('button', { name });

async function pick(page, source, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(file);
}

const pdf = { name: 'No 17.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };

test("a Page's history comes in, its warning shows, and a chat is taken from another app", async ({
  shop,
  phoneOf,
}) => {
  const { simulator, server, organization } = shop;
  const mai = await phoneOf('mai');
  const page = simulator.openAccount('messenger', 'Outlet');
  simulator.world.listsHistory = true;
  shop.passTime(-3_600_000);
  const guests = Array.from({ length: 11 }, (_, at) =>
    simulator.customer(page.id, { name: `Guest ${at}`, isHeldElsewhere: true }),
  );
  for (const guest of guests) guest.compose('Do you deliver?');
  shop.passTime(3_600_000);
  const secondPage = gate();
  for (const fault of [{}, { before: secondPage.wait }])
    simulator.world.faults.add(page.id, 'history', fault);

  const wanted = { kind: 'messenger', name: 'Outlet', settings: page.settings, check: true };
  const { webhookPath } = await addAccount(server.context, organization.id, wanted);
  await simulator.enterInDashboard(page.id, shop.url + webhookPath);
  await guests[0].post(guests[0].eventOf('policyEvent', 'warning', 'Too many promotions.'));
  await expect(shown(mai, '10 conversations from Outlet so far')).toBeVisible();
  await expect(mai.getByRole('alert').filter({ hasText: 'Too many promotions' })).toBeVisible();
  secondPage.open();
  await expect(shown(mai, /^Bringing in/)).toBeHidden();

  const [{ customer }] = await shop.mai.inbox();
  await expect(inboxRow(mai, customer.name)).not.toContainText('Waiting');
  await openChat(mai, customer.name);
  await sendReply(mai, 'Yes we do');
  page.forbidsTakingControl = true;
  await button(mai, 'Take control and send').click();
  await expect(shown(mai, /^Meta did not hand this chat over/)).toBeVisible();
  page.forbidsTakingControl = false;
  await button(mai, 'Take control and send').click();
  await guests.find(({ chat }) => chat.name === customer.name).untilReply('Yes we do');
  await expect(button(mai, 'Take control and send')).toBeHidden();
});

test('history comes in above a chat that is already open', async ({ shop, phoneOf }) => {
  const { simulator, server, organization } = shop;
  const page = simulator.openAccount('messenger', 'Outlet');
  simulator.world.listsHistory = true;
  const bao = simulator.customer(page.id, { name: 'Bao' });
  shop.passTime(-3_600_000);
  for (const text of ['Any oolong?', 'Or jasmine?']) bao.compose(text);
  shop.passTime(3_600_000);
  const list = gate();
  simulator.world.faults.add(page.id, 'history', { before: list.wait });
  const wanted = { kind: 'messenger', name: 'Outlet', settings: page.settings, check: true };
  const { webhookPath } = await addAccount(server.context, organization.id, wanted);
  await simulator.enterInDashboard(page.id, shop.url + webhookPath);
  await list.reached;
  await bao.write('Still there?');
  const mai = await openChat(await phoneOf('mai'), 'Bao');

  list.open();

  await expect(shown(mai, /^(Any oolong|Or jasmine|Still there)\?$/)).toHaveText([
    'Any oolong?',
    'Or jasmine?',
    'Still there?',
  ]);
});

test('an agent and their draft follow a chat that is joined onto another', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', { name: 'Lina', phone: '+84901234567' }, 'Before');
  const notice = lina.eventOf('changeNumber', '+84907654321', shop.now());
  await lina.write('Kettle please');
  const mai = await phoneOf('mai');
  await inboxRow(mai, 'Lina').filter({ hasText: 'Kettle please' }).click();
  const box = mai.getByRole('textbox', { name: 'Message' });
  await box.fill('Which one?');

  await lina.post(notice);

  await expect(shown(mai, 'Before')).toBeVisible();
  await expect(box).toHaveValue('Which one?');
  await mai.getByRole('button', { name: 'Send', exact: true }).click();
  await lina.untilReply('Which one?');
});

test('templates go with a picture or a coupon, and one with a document starts a chat', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp');
  const walkIn = { name: 'Ana Lima', phone: '+84907654321', source: 'walk_in' };
  await shop.mai.post('/customers', walkIn);
  const ana = shop.customer('whatsapp', walkIn);
  const mai = await openChat(await phoneOf('mai'), 'Lina Tran');
  async function choose(template) {
    await button(mai, /^Attach$/).click();
    await button(mai, /template/i)
      .first()
      .click();
    await button(mai, template).click();
  }

  await choose(/^New arrivals/);
  await button(mai, 'Send template').click();
  await expect(shown(mai, 'This template needs a photo')).toBeVisible();
  // Long and partly transparent, so that the device's own redrawing is tried as well.
  const create = { width: 1080, height: 8000, channels: 4, background: '#0000' };
  const buffer = await sharp({ create }).webp({ effort: 0 }).toBuffer();
  await pick(mai, 'Choose a photo', { name: 'menu.webp', mimeType: 'image/webp', buffer });
  await expect(button(mai, 'Photo, menu.png')).toBeVisible({ timeout: 30_000 });
  await button(mai, 'Send template').click();
  await expect.poll(lina.replies, { timeout: 60_000 }).toEqual(['New teas are in.']);
  const got = sharp(shop.simulator.world.files.get(lina.latest().file.id).bytes);
  expect([(await got.metadata()).width, (await got.stats()).channels[0].min]).toEqual([1080, 255]);

  await choose(/^Coupon/);
  await mai.getByLabel('Coupon code').fill('TET10');
  await button(mai, 'Send template').click();
  await lina.untilReply('Here is 10% off your next order.\nCopy offer code: TET10');

  await button(mai, /^Back$/).click();
  await openTab(mai, 'Contacts');
  await button(mai, /^Ana Lima/).click();
  await button(mai, /^Start a WhatsApp chat/).click();
  await button(mai, /^Invoice/).click();
  await pick(mai, 'Choose a PDF', { ...pdf, name: 'notes.txt', mimeType: 'text/plain' });
  await expect(shown(mai, 'This template needs a PDF document')).toBeVisible();
  await pick(mai, 'Choose a PDF', pdf);
  await mai.getByLabel('Field 1').fill('17');
  await button(mai, 'Send template').click();
  await ana.untilReply('Invoice 17.');
  expect(ana.latest().file.name).toBe(pdf.name);
});
