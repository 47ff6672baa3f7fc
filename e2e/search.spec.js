import { picture } from '../simulator/samples.js';
import { pdf } from '../server/test/support/messages.js';
import { expect, shown, test } from './support.js';
import { button } from './teamwork.js';
import { lengthen } from './timeline.js';

test('the Inbox finds an old line and opens the chat there; the chat has its own search and gallery', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', undefined, 'Giao đến 12 Lê Lợi, Đà Lạt');
  await lina.write({ text: 'Paid', file: await picture() });
  await lina.write({ file: pdf });
  await lengthen(shop, lina, 300);
  const mai = await phoneOf('mai');

  await mai.getByRole('searchbox').fill('lat loi');
  const result = mai.getByRole('link', { name: /Giao đến 12 Lê Lợi/ });
  await expect(shown(result, 'Lợi')).toBeVisible();
  await result.click();
  await expect(shown(mai, 'Paid')).toBeInViewport();
  await expect(shown(mai, 'Line 300')).toHaveCount(0);

  const sheet = mai.getByRole('dialog', { name: 'Search and files' });
  async function find() {
    await button(mai, 'Conversation options').click();
    await button(mai, 'Search and files').click();
  }
  await find();
  await sheet.getByRole('searchbox').fill('line 150');
  await sheet.getByRole('link').click();
  await expect(shown(mai, 'Line 151')).toBeInViewport();
  await button(mai, 'Go to the newest').click();
  await expect(shown(mai, 'Line 300')).toBeInViewport();

  await find();
  await sheet.getByRole('radio', { name: 'Files' }).click();
  await expect(shown(sheet, pdf.name)).toBeVisible();
  await sheet.getByRole('radio', { name: 'Photos' }).click();
  await button(sheet, 'Open photo').click();
  await button(mai, 'Show in chat').click();
  await expect(shown(mai, 'Paid')).toBeInViewport();
});

test('a number is marked in its other form, and a result follows an edit and a deletion', async ({
  shop,
  phoneOf,
}) => {
  const lina = await shop.chat('whatsapp', undefined, 'Call +84 912 345 678 today');
  const written = lina.latest();
  await lina.write('Thanks');
  const mai = await phoneOf('mai');

  await mai.getByRole('searchbox').fill('0912345678');
  const result = mai.getByRole('link', { name: /Call \+84/ });
  await expect(result.getByText('84 912 345 678', { exact: true })).toBeVisible();

  await lina.edit(written, 'Call +84 912 345 678 tomorrow');
  await expect(result).toContainText('tomorrow');
  await lina.remove(written);
  await expect(result).toHaveCount(0);
});
