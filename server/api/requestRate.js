import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../core/errors.js';

const WINDOW_MS = 60_000;

/** Limits each agent's requests. Webhooks come from no agent, so they are never turned away. */
export async function limitRequestRate(app, { settings }) {
  await app.register(rateLimit, { global: false });
  let era = 0;
  const count = app.createRateLimit({
    max: settings.requestsPerMinute,
    timeWindow: WINDOW_MS,
    keyGenerator: ({ agent }) => `${era} ${agent.id}`,
  });

  app.addHook('onRequest', async (request) => {
    if (!request.agent) return;
    const { isExceeded, ttl, ttlInSeconds } = await count(request);
    // A minute that began while the clock ran fast would last for hours, so counting starts anew.
    if (ttl > WINDOW_MS) era += 1;
    else if (isExceeded) throw new ApiError(429, 'too_many_requests', { retryAfter: ttlInSeconds });
  });
}
