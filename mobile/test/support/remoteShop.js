/**
 * The real server and simulator in another process. `shop.run(fn, ...values)` runs
 * `fn(shop, ...values)` there, on the shop of server/test/support; `fn` travels as text, so it sees
 * nothing of the test's and cannot be `async`.
 */
export async function openRemoteShop(options = {}) {
  const url = await global.callShopProcess('open', options);
  global.afterThisTest(() => global.callShopProcess('close', url));
  const run = (fn, ...values) => global.callShopProcess('run', url, String(fn), values);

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
