import { setTimeout as sleep } from 'node:timers/promises';
import { request } from 'undici';

const RETRY_MS = [500, 1000, 2000, 4000, 8000, 16_000, 32_000];

/** Resolves to the server's status (200 if kept for a poll, or not asked for), or 0 when it was not reached. */
export async function post(world, account, payload) {
  const { sign, keepForPoll, isAskedFor } = world.platforms[account.kind];
  if (isAskedFor?.(account, payload) === false) return 200;
  if (!account.webhook) {
    keepForPoll?.(account, payload);
    return keepForPoll ? 200 : 0;
  }
  const { body, headers } = sign(account, payload);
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
    if (world.closed.aborted || (await post(world, account, payload)) === 200) return;
  }
}

export async function postUntilTaken(world, account, payload) {
  const status = await post(world, account, payload);
  if (status !== 200) keepTrying(world, account, payload);
  return status;
}

/** The platforms take only HTTPS addresses. Loopback stands in for that here, and nothing else does. */
export const isCallbackUrl = (url) =>
  URL.canParse(url) && ['127.0.0.1', 'localhost', '[::1]'].includes(new URL(url).hostname);
