import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * The real server and simulator in a process of their own. `shop.run(fn, ...values)` runs
 * `fn(shop, ...values)` there, on the shop of server/test/support; `fn` travels as text, so it sees
 * nothing of the test's and cannot be `async`.
 */
export async function openRemoteShop(options = {}) {
  const child = fork(
    path.join(__dirname, '../../../server/test/support/shopProcess.js'),
    [JSON.stringify(options)],
    {
      execArgv: [],
    },
  );
  const [{ url }] = await once(child, 'message');
  const waiting = new Map();
  child.on('message', ({ id, value, error }) =>
    waiting.get(id)(error ? Promise.reject(new Error(error)) : value),
  );
  global.afterThisTest(() => {
    child.disconnect();
    return once(child, 'exit');
  });

  const run = (fn, ...values) =>
    new Promise((resolve) => {
      waiting.set(waiting.size, resolve);
      child.send({ id: waiting.size - 1, source: String(fn), values });
    });

  return {
    url,
    run,
    credentials: (name) => run((shop, who) => shop.credentials(who), name),

    /** A new customer who has written once. `id` is their conversation's. */
    async chat(...details) {
      const id = await run((shop, given) => shop.keepChat(given), details);
      return {
        id,
        write: (text) => run((shop, chatId, words) => shop.chats[chatId].write(words), id, text),
        replies: () => run((shop, chatId) => shop.chats[chatId].replies(), id),
      };
    },
  };
}
