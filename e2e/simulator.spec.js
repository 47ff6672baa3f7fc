import { latestIn, pdf, upload } from '../server/test/support/messages.js';
import { picture } from '../simulator/samples.js';
import { expect, test } from './support.js';

test("the simulator's page sends media, shows what the shop sent and makes the platform refuse", async ({
  shop,
  page,
}) => {
  const { mai } = shop;
  const lina = await shop.chat('whatsapp');
  const press = (name) => page.getByRole('button', { name, exact: true }).last().click();
  const latest = () => expect.poll(() => latestIn(mai, lina));
  await page.goto(shop.simulator.url);
  await press('Lina Tran · WhatsApp');

  await press('Location');
  await latest().toMatchObject({ content: { type: 'location' } });
  await page
    .getByLabel('Your own file')
    .setInputFiles({ name: pdf.name, mimeType: pdf.mimeType, buffer: pdf.bytes });
  await latest().toMatchObject({ attachments: [{ name: pdf.name, state: 'ready' }] });

  const { body: photo } = await upload(shop, await picture());
  await mai.reply(lina.id, 'The blue one', { mediaId: photo.id });
  await expect(page.getByRole('img', { name: 'photo' })).toHaveJSProperty('naturalWidth', 1200);
  await press('React');
  await press('Mark as read');
  await latest().toMatchObject({ reactions: ['❤️'], readAt: expect.any(String) });

  const treated = page.waitForResponse(/treat$/);
  await page.getByLabel("The shop's replies are").selectOption('refuse');
  await treated;
  await mai.reply(lina.id, 'Anything else?');
  await latest().toMatchObject({ state: 'failed', failureReason: 'Message undeliverable.' });
});
