import { readSettings } from '../../core/settings.js';
import { holdsNothing } from '../../services/installation/health.js';

// Under the minute that the documented systemd unit allows.
const STOP_MS = 50_000;

function warnOfEmptyStart({ databaseUrl, dataDir }) {
  const place = databaseUrl ? 'the database in DATABASE_URL' : dataDir;
  console.error(
    `WARNING: started EMPTY: ${place} holds no organization. If it should, stop the server and put the data back; until then webhooks get 503, so that the platforms send them again.`,
  );
}

async function servePlain() {
  const { startServer } = await import('../../server.js');
  const server = await startServer(readSettings());
  console.log(`Team Inbox is serving at ${server.url}`);
  if (await holdsNothing(server.context)) warnOfEmptyStart(server.context.settings);
  const { offerSetup } = await import('../../services/admin/firstRun.js');
  const token = await offerSetup(server.context);
  // After the #, so that the token stays out of a proxy's log.
  const link = `${server.context.settings.publicUrl ?? server.url}/console/#setup=${token}`;
  if (token) console.log(`There is no organization yet. Set one up within 30 minutes:\n  ${link}`);
  return server;
}

const serveDemo = async () => (await import('../demo/serve.js')).serveDemo();
const serveStandIn = async () => (await import('../demo/standIn.js')).serveStandIn();

async function serve({ demo, standIn }) {
  const starting = standIn ? serveStandIn() : demo ? serveDemo() : servePlain();
  // A signal that comes during the start waits for it, and then stops the server in order.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  const server = await starting;
  const { hasWebBuild } = await import('../../api/webApp.js');
  if (!hasWebBuild())
    console.log('There is no web build, so /app/ is not served; make one with: npm run build');

  await signalled;
  setTimeout(() => {
    console.error('error: Work in flight did not end in time; it is taken up at the next start');
    process.exit(1);
  }, STOP_MS);
  await server.stop();
  process.exit(0);
}

export default function serveCommand(program) {
  program
    .command('serve')
    .description('Serve the API, the socket, the webhooks and the web app')
    .option('--demo', 'also run the simulator and a demo organization, kept in ./demo-data')
    .option('--stand-in', 'the demo in memory, accepting any password; for this machine only')
    .addHelpText('after', '\nExample:\n  PORT=4000 team-inbox serve')
    .action(serve);
}
