import { samples } from '../../../simulator/samples.js';
import { answered, copiedFile } from './messages.js';
import { addWalkIn, postOrder } from './records.js';
import { put } from './teamwork.js';

const LONG_NAME = 'Nguyễn Hoàng Thị Phương Thảo Công Ty Trà Hương Sen Đà Lạt';

/** Gives every screen something to show, long and in several scripts. Returns the records' ids. */
export async function seedShop(shop) {
  const { mai, somchai } = shop;
  await shop.chat('telegram', { name: 'เกศินี ใจดี' }, 'สวัสดีค่ะ มีชาอู่หลงที่ผู้ใหญ่ชอบไหมคะ');
  await shop.chat('messenger', { name: 'ស្រីពេជ្រ សុខា' }, 'សួស្តី តើមានតែម្លិះទេ?');
  await shop.chat('tiktok', { name: 'tea.with.linh' }, 'Bộ ấm màu xanh giá bao nhiêu vậy?');
  const chat = await shop.chat('whatsapp', { name: LONG_NAME, phone: '+84905550117' });
  const { id: conversationId, customerId } = chat;

  await answered(mai, chat, 'ได้ค่ะ ที่นี่มีน้ำผึ้ง · មានបង ម្លិះ · example.com/tea');
  for (const kind of ['location', 'cart', 'voice', 'photo'])
    await chat.write(await samples[kind]());
  await copiedFile(mai, chat);

  const { body: label } = await somchai.post('/labels', { name: 'Bán sỉ', tone: 'green' });
  await put(somchai, `/conversations/${conversationId}/labels/${label.id}`);
  await somchai.post('/saved-replies', { shortcut: 'hours', text: 'Mở cửa từ 8 giờ đến 18 giờ.' });
  await addWalkIn(mai);
  await mai.post('/deals', { customerId, title: `Quà Tết, ${LONG_NAME}`, amount: '1234567.50' });
  const dueAt = new Date(shop.now() - 60_000).toISOString();
  await mai.post('/tasks', { customerId, title: 'โทรกลับเรื่องใบเสนอราคา', dueAt });
  const { body: order } = await postOrder(mai, customerId, {
    conversationId,
    qty: 99,
    unitPrice: '123456.50',
  });
  return { conversationId, customerId, orderId: order.id };
}
