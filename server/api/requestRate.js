import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../core/errors.js';

const WINDOW_MS = 60_000;

/** Counts requests a minute by `keyOf(request)`, as `createRateLimit` does. */
export function createCounter(app, { keyOf, ...limit }) {
  let era = 0;
  const count = app.createRateLimit({
    ...limit,
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => `${era} ${keyOf(request)}`,
  });

  return async (request, options) => {
    const counted = await count(request, options);
    if (counted.ttl <= WINDOW_MS) return counted;
    // A minute that began while the clock ran fast would last for hours, so counting starts anew.
    era += 1;
    return count(request, options);
  };
}

/** Limits each agent's requests. Webhooks come from no agent, so they are never turned away. */
export async function limitRequestRate(app, { settings }) {
  await app.register(rateLimit, { global: false });
  const count = createCounter(app, {
    max: settings.requestsPerMinute,
    keyOf: ({ agent }) => agent.id,
  });

  app.addHook('onRequest', async (request) => {
    if (!request.agent) return;
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) throw new ApiError(429, 'too_many_requests', { retryAfter: ttlInSeconds });
  });
}
