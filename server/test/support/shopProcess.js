// A shop for the app's tests, which cannot load the server's modules into Jest.
import { runInThisContext } from 'node:vm';
import { command } from './command.js';
import { seedShop } from './seed.js';
import { startShop } from './shop.js';

const shop = await startShop(JSON.parse(process.argv[2]));
shop.administer = async (line) =>
  (await command(shop.storage, [...line.split(' '), '--json'])).json;
shop.seedShop = () => seedShop(shop);
shop.chats = {};
shop.keepChat = async (details) => {
  const chat = await shop.chat(...details);
  shop.chats[chat.id] = chat;
  return chat.id;
};

process.on('message', async ({ id, source, values }) => {
  try {
    process.send({ id, value: await runInThisContext(`(${source})`)(shop, ...values) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => shop.close().finally(() => process.exit()));
process.send({ url: shop.url });
