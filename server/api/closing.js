import { setTimeout as sleep } from 'node:timers/promises';

const GRACE_MS = 10_000;

/**
 * On close, lets the requests in flight finish and then cuts every connection. Node would wait a
 * minute for those that a browser opened ahead of need and never used.
 */
export function closePromptly(app) {
  let inFlight = 0;
  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => (inFlight -= 1));
  });

  app.addHook('preClose', async () => {
    for (const deadline = Date.now() + GRACE_MS; inFlight > 0 && Date.now() < deadline;)
      await sleep(10);
    // Later in the same turn Fastify stops listening, so nothing new gets in.
    setImmediate(() => app.server.closeAllConnections());
  });
}
