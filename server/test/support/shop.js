import { startSimulator } from '../../../simulator/index.js';
import { addSimulatedAccounts, connectSimulatedAccounts } from '../../cli/demo/wiring.js';
import { hashPassword } from '../../core/passwords.js';
import { readSettings } from '../../core/settings.js';
import { startServer } from '../../server.js';
import { addOrganization } from '../../services/admin/organizations.js';
import { beginSignIn } from '../../services/auth/sessions.js';
import { commandLine } from '../../services/shared/actors.js';
import { agentClient, httpClient } from './clients.js';
import { migratedStorage } from './storage.js';
import { until } from './waiting.js';

export const PASSWORD = 'jasmine kettle 42';

const TEAM = { mai: ['Mai', 'agent'], dara: ['Dara', 'agent'], somchai: ['Somchai', 'lead'] };

let passwordHash;

/** Adds an agent, signed in. A password is slow to hash and check on purpose, so this does neither. */
async function enrol({ store, settings }, orgId, fields) {
  passwordHash ??= await hashPassword(PASSWORD);
  return store.transaction(orgId, async (tx) => {
    const agent = await tx.agents.add({ ...fields, passwordHash, mustChangePassword: 0 });
    await tx.audit.addAbout(agent, 'agent.added', { role: agent.role }, null);
    return beginSignIn(tx, settings, agent, { deviceName: null, address: '127.0.0.1' });
  });
}

async function addShop(installation, code, fields) {
  const { server, simulator, anyone } = installation;
  const place = { name: 'Lotus Tea', country: 'VN', timezone: 'Asia/Ho_Chi_Minh', currency: 'USD' };
  const organization = await addOrganization(server.context, { ...place, ...fields, code });
  await addSimulatedAccounts(server, simulator, organization);
  const accounts = await connectSimulatedAccounts(server, simulator, organization.id);
  const credentials = (name) => ({
    orgCode: code,
    email: `${name}@${code}.example`,
    password: PASSWORD,
  });
  const signIn = async (name) =>
    agentClient(() => installation.url, (await anyone.post('/auth/login', credentials(name))).body);

  /** Runs an administrator's service as the command line does. */
  const administer = (service, input) =>
    service(installation.server.context, commandLine(organization), input);

  const team = {};
  for (const [name, [displayName, role]] of Object.entries(TEAM)) {
    const agent = { email: credentials(name).email, displayName, role };
    const granted = await enrol(server.context, organization.id, agent);
    team[name] = agentClient(() => installation.url, granted);
  }

  const customer = (kind, person = { name: 'Lina Tran' }) =>
    simulator.customer(accounts[kind].externalId, person);

  /** A new customer who has written once; `id` is their conversation's. */
  async function chat(kind, person, text = 'Hello') {
    const known = new Set((await team.somchai.inbox('limit=100')).map(({ id }) => id));
    const writer = customer(kind, person);
    await writer.write(text);
    // Messenger gives the name only afterwards.
    const isNamed = (row) =>
      !writer.chat.name || !row.customer.name.startsWith('Messenger customer');
    const row = await until(async () =>
      (await team.somchai.inbox()).find((found) => !known.has(found.id) && isNamed(found)),
    );
    return { ...writer, id: row.id, customerId: row.customerId };
  }

  return { ...team, organization, accounts, credentials, signIn, administer, customer, chat };
}

/**
 * A real server on empty storage, with the simulator, an organization `lotus` on all four channels,
 * and Mai, Dara and Somchai (the lead) signed in. `passTime` moves both sides' clocks.
 */
export async function startShop({ env, organization } = {}) {
  let aheadMs = 0;
  const clock = () => Date.now() + aheadMs;
  const storage = await migratedStorage();
  const simulator = await startSimulator({ clock });
  const start = (more, options) =>
    startServer(readSettings({ ...storage.env, ...env, ...more }), { clock, ...options });
  const server = await start();

  const shop = {
    server,
    url: server.url,
    storage,
    simulator,
    anyone: httpClient(() => shop.url),
    now: clock,
    passTime: (ms) => (aheadMs += ms),
    addShop: (code, fields) => addShop(shop, code, fields),

    async stopServer() {
      await shop.server?.stop();
      shop.server = null;
    },

    /** Starts the server again on the same storage and port. */
    async restart(options) {
      await shop.stopServer();
      shop.server = await start({ PORT: new URL(shop.url).port }, options);
    },

    async close() {
      await shop.stopServer();
      await simulator.stop();
      await storage.remove();
    },
  };
  return Object.assign(shop, await shop.addShop('lotus', organization));
}
