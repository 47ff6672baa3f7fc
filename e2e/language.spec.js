import { expect, inboxRow, openTab, test } from './support.js';

test('a chosen language reaches texts, times and the page, and outlasts a reload', async ({
  shop,
  phoneOf,
}) => {
  await shop.chat('telegram', { name: 'Niran' });
  const mai = await phoneOf('mai');
  const html = mai.locator('html');
  await expect(inboxRow(mai, 'Niran')).toContainText(/\d [AP]M/);

  await openTab(mai, 'Settings');
  await mai.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(html).toHaveAttribute('lang', 'vi');
  await openTab(mai, 'Hộp thư');
  await expect(inboxRow(mai, 'Niran')).not.toContainText(/\d [AP]M/);

  await mai.reload();
  await openTab(mai, 'Cài đặt');
  await expect(html).toHaveAttribute('lang', 'vi');
  await mai.getByRole('radio', { name: 'Theo thiết bị' }).click();
  await expect(mai.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await expect(html).toHaveAttribute('lang', 'en');
});
