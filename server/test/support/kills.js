import { serveProcess } from './command.js';
import { startLoad } from './load.js';

export const HARD_WORK = { PLATFORM_TIMEOUT_SECONDS: '5', REQUESTS_PER_MINUTE: '1000000' };

/** Serves the shop's storage from a process of its own, on the shop's port. */
export async function serveApart(shop, options) {
  await shop.stopServer();
  return serveProcess(shop.storage, {
    env: { ...HARD_WORK, PORT: new URL(shop.url).port },
    ...options,
  });
}

/** Kills the server `times` times with SIGKILL under load, and counts what became of the messages. */
export async function killUnderLoad(shop, times, settleMs) {
  let server = await serveApart(shop);
  try {
    const load = await startLoad(shop);
    for (let kill = 0; kill < times; kill += 1) {
      await load.progress(20 + ((kill * 37) % 60));
      await server.stop('SIGKILL');
      server = await serveApart(shop);
    }
    return await load.finish(settleMs);
  } finally {
    await server.stop();
  }
}
