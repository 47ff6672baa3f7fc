import { setTimeout as sleep } from 'node:timers/promises';
import { request } from 'undici';
import { platforms } from './platforms/index.js';

const RETRY_MS = [500, 1000, 2000, 4000, 8000, 16_000, 32_000];

/** Resolves to the server's status, or 0 when it could not be reached. */
export async function post(account, payload) {
  if (!account.webhook) return 0;
  const { body, headers } = platforms[account.kind].sign(account, payload);
  try {
    const answer = await request(account.webhook.url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
      signal: AbortSignal.timeout(20_000),
    });
    await answer.body.dump();
    return answer.statusCode;
  } catch {
    return 0;
  }
}

async function keepTrying(world, account, payload) {
  for (const waitMs of RETRY_MS) {
    await sleep(waitMs, undefined, { ref: false });
    if (world.closed.aborted || (await post(account, payload)) === 200) return;
  }
}

export async function postUntilTaken(world, account, payload) {
  const status = await post(account, payload);
  if (status !== 200) keepTrying(world, account, payload);
  return status;
}

/** The platforms take only HTTPS addresses. Loopback stands in for that here, and nothing else does. */
export const isCallbackUrl = (url) =>
  URL.canParse(url) && ['127.0.0.1', 'localhost', '[::1]'].includes(new URL(url).hostname);
