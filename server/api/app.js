import cookie from '@fastify/cookie';
import Fastify from 'fastify';
import { notFound } from '../core/errors.js';
import { importFolder } from '../core/modules.js';
import { closePromptly, finishWork } from './closing.js';
import { answerError } from './errors.js';
import { guardRoutes } from './guard.js';
import { acceptJson, compilersFactory } from './input.js';
import { limitRequestRate } from './requestRate.js';
import { serveSocket } from './socket.js';
import { serveWebApp } from './webApp.js';

const SLOWEST_UPLOAD_MS = 15 * 60_000;

/** The HTTP side. Each file of `routes/` exports a function of the app and the context. */
export async function buildApp(context, { beforeRoutes } = {}) {
  const app = Fastify({
    trustProxy: context.settings.trustProxy,
    requestTimeout: SLOWEST_UPLOAD_MS,
    schemaController: { compilersFactory },
  });
  app.setErrorHandler(answerError(context));
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  if (context.settings.metricsPort !== undefined)
    await (await import('./metrics.js')).serveMetrics(app, context);
  closePromptly(app);
  finishWork(app);
  acceptJson(app);
  await app.register(cookie, { hook: false });
  guardRoutes(app, context);
  await limitRequestRate(app, context);
  await beforeRoutes?.(app);

  await serveSocket(app, context);
  for (const [, routes] of await importFolder(new URL('./routes/', import.meta.url))) {
    await app.register(async (scope) => routes.default(scope, context));
  }
  await app.register(async (scope) => serveWebApp(scope, context));
  return app;
}
