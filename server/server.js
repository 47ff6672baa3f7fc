import { buildApp } from './api/app.js';
import { SetupError } from './core/errors.js';
import { openContext } from './services/installation/context.js';
import { startWorkers } from './workers/index.js';

function listenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE')
    return new SetupError(`Port ${port} is taken; set PORT to another`);
  return error.syscall ? new SetupError(`Cannot listen on ${host}:${port} (${error.code})`) : error;
}

/**
 * Migrates, serves and, after any `beforeWork(context)`, starts the workers. `stop` finishes what is
 * in flight first.
 */
export async function startServer(settings, { beforeWork, ...options } = {}) {
  const context = await openContext(settings, { ...options, exclusive: true });
  const app = await buildApp(context);
  const url = await app
    .listen({ host: settings.host, port: settings.port })
    .catch(async (error) => {
      await app.close();
      await context.close();
      throw listenError(error, settings);
    });
  await beforeWork?.(context);
  const workers = await startWorkers(context);

  return {
    url,
    app,
    context,
    async stop() {
      await app.close();
      await workers.stop();
      await context.close();
    },
  };
}
