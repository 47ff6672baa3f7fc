import { expect, shown, test } from './support.js';

const roomOf = (node) => ({
  isCutOff: node.scrollWidth > node.clientWidth,
  hasRoomForMarks: node.clientHeight >= 1.45 * parseFloat(getComputedStyle(node).fontSize),
});

// A page zoomed to 130% lays out as a narrower one.
for (const [size, width] of Object.entries({ normal: 390, large: 300 })) {
  test(`Khmer, Thai and Vietnamese are not cut off at ${size} size`, async ({ shop, phoneOf }) => {
    await shop.chat('telegram', { name: 'ស្រីពៅ' }, 'น้ำผึ้ง');
    const mai = await phoneOf('mai', { viewport: { width, height: 640 } });
    await mai.getByRole('tab', { name: 'Settings' }).click();
    await mai.getByRole('radio', { name: 'Tiếng Việt' }).click();
    await mai.getByRole('tab', { name: 'Hộp thư' }).click();

    for (const text of ['ស្រីពៅ', 'น้ำผึ้ง', 'Đang mở']) {
      expect(await shown(mai, text).evaluate(roomOf), text).toEqual({
        isCutOff: false,
        hasRoomForMarks: true,
      });
    }
  });
}
