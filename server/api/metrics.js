import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SetupError } from '../core/errors.js';
import { readMetrics } from '../services/installation/metrics.js';

const SECONDS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** Each gauge's help, and its `[labels, value]` samples from the stored figures. */
const GAUGES = {
  queue_length: [
    'Jobs that wait or are under way',
    ['queue'],
    ({ queues }) => queues.map(({ name, length }) => [[name], length]),
  ],
  queue_oldest_seconds: [
    'The age of the oldest job',
    ['queue'],
    ({ queues }) => queues.map(({ name, oldestMs }) => [[name], oldestMs / 1000]),
  ],
  channel_problem: [
    '1 while an account has a problem',
    ['organization', 'channel', 'account', 'problem'],
    ({ accounts }) =>
      accounts.map(({ code, kind, id, problem }) => [
        [code, kind, id, problem ?? ''],
        problem ? 1 : 0,
      ]),
  ],
  last_good_backup_timestamp_seconds: [
    'When the newest backup that was read back was made; 0 if none',
    [],
    ({ backups: { lastGood } }) => [[[], lastGood ? Date.parse(lastGood.madeAt) / 1000 : 0]],
  ],
  backup_failing: [
    '1 if the latest scheduled backup failed',
    [],
    ({ backups }) => [[[], backups.lastFailure ? 1 : 0]],
  ],
};

function createMetrics(app, context) {
  const registry = new Registry();
  const named = (name, help, labelNames = []) => ({
    name: `team_inbox_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    ...named('request_duration_seconds', 'The time to answer a request', [
      'method',
      'route',
      'status',
    ]),
    buckets: SECONDS,
  });
  // By route and never by path, which holds ids and is a stranger's to choose.
  app.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    requests
      .labels(url ? method : '', url ?? '', reply.statusCode)
      .observe(reply.elapsedTime / 1000);
    done();
  });

  const sockets = new Gauge(named('sockets', 'Open sockets in this process'));
  const isUp = new Gauge(named('database_up', '1 if the stored figures could be read'));
  const gauges = Object.entries(GAUGES).map(([name, [help, labelNames, samplesOf]]) => ({
    gauge: new Gauge(named(name, help, labelNames)),
    samplesOf,
  }));

  return async function scrape(response) {
    const figures = await readMetrics(context).catch(() => null);
    isUp.set(figures ? 1 : 0);
    sockets.set(app.websocketServer.clients.size);
    for (const { gauge, samplesOf } of figures ? gauges : []) {
      gauge.reset();
      for (const [labels, value] of samplesOf(figures)) gauge.labels(...labels).set(value);
    }
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  };
}

/** Serves `/metrics` on a port of its own, so that the proxy in front of the app never shows it. */
export async function serveMetrics(app, context) {
  const { metricsHost, metricsPort } = context.settings;
  const scrape = createMetrics(app, context);
  const server = createServer((request, response) => {
    if (request.url.split('?')[0] !== '/metrics') return response.writeHead(404).end();
    scrape(response).catch(() => response.destroy());
  });
  await once(server.listen(metricsPort, metricsHost), 'listening').catch(({ code }) => {
    throw new SetupError(
      `Cannot listen on ${metricsHost}:${metricsPort} for METRICS_PORT (${code})`,
    );
  });

  app.decorate('metricsPort', server.address().port);
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
