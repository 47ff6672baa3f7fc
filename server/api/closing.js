import { setTimeout as sleep } from 'node:timers/promises';

const GRACE_MS = 10_000;

async function waitWhile(isBusy) {
  for (const deadline = performance.now() + GRACE_MS; isBusy() && performance.now() < deadline;)
    await sleep(10);
}

/**
 * On close, lets the requests in flight finish and then cuts every connection. Node would wait a
 * minute for those that a browser opened ahead of need and never used, and for ever for one that
 * asked for a socket too late, which its own `closeAllConnections` no longer knows.
 */
export function closePromptly(app) {
  const connections = new Set();
  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  let inFlight = 0;
  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => (inFlight -= 1));
  });

  app.addHook('preClose', async () => {
    await waitWhile(() => inFlight > 0);
    // Later in the same turn Fastify stops listening, so nothing new gets in.
    setImmediate(() => connections.forEach((connection) => connection.destroy()));
  });
}

/**
 * Work goes on after its caller has hung up, and still needs the database. So closing also waits
 * for every route's handler, and for each promise that is passed through `app.finishing`.
 */
export function finishWork(app) {
  let working = 0;
  const finished = () => (working -= 1);

  app.decorate('finishing', (work) => {
    if (work instanceof Promise) {
      working += 1;
      work.then(finished, finished);
    }
    return work;
  });
  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = (...given) => app.finishing(handler(...given));
  });
  app.addHook('onClose', () => waitWhile(() => working > 0));
}
