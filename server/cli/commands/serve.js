import { readSettings } from '../../core/settings.js';

async function servePlain() {
  const { startServer } = await import('../../server.js');
  const server = await startServer(readSettings());
  console.log(`Team Inbox is serving at ${server.url}`);
  return server;
}

async function serve({ demo }) {
  const server = demo ? await (await import('../demo/serve.js')).serveDemo() : await servePlain();
  const { hasWebBuild } = await import('../../api/webApp.js');
  if (!hasWebBuild())
    console.log('There is no web build, so /app/ is not served; make one with: npm run build');

  let stopping = null;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
}

export default function serveCommand(program) {
  program
    .command('serve')
    .description('Serve the API, the socket, the webhooks and the web app')
    .option('--demo', 'also run the simulator and a demo organization, kept in ./demo-data')
    .action(serve);
}
