import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../core/errors.js';

/** Limits each agent's requests. Webhooks come from no agent, so they are never turned away. */
export async function limitRequestRate(app, { settings }) {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ agent }) => agent.id,
  });

  app.addHook('onRequest', async (request) => {
    if (!request.agent) return;
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) throw new ApiError(429, 'too_many_requests', { retryAfter: ttlInSeconds });
  });
}
