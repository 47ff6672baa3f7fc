// Shops for the app's tests, which cannot load the server's modules into Jest.
import { runInThisContext } from 'node:vm';
import { command } from './command.js';
import { seedShop } from './seed.js';
import { startShop } from './shop.js';

const shops = new Map();

const calls = {
  async open(options) {
    const shop = await startShop(options);
    shop.administer = async (line) =>
      (await command(shop.storage, [...line.split(' '), '--json'])).json;
    shop.seedShop = () => seedShop(shop);
    shop.chats = {};
    shop.keepChat = async (details) => {
      const chat = await shop.chat(...details);
      shop.chats[chat.id] = chat;
      return chat.id;
    };
    shops.set(shop.url, shop);
    return shop.url;
  },

  run: (url, source, values) => runInThisContext(`(${source})`)(shops.get(url), ...values),

  close(url) {
    const shop = shops.get(url);
    shops.delete(url);
    return shop.close();
  },
};

process.on('message', async ({ id, name, values }) => {
  try {
    process.send({ id, value: await calls[name](...values) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () =>
  Promise.all([...shops.keys()].map(calls.close)).finally(() => process.exit()),
);
