// Walks the server's own routes and frames. A new one that takes an id fails here until it has a
// line in support/sampleRequests.js.
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { resetPassword } from '../services/admin/agentAccounts.js';
import { storeSomeFigures } from '../services/reports/recount.js';
import { addAdministrator } from './support/admin.js';
import { agentClient, openSocket } from './support/clients.js';
import { until } from './support/index.js';
import { OPEN_ROUTES, RECORD_AT, SAMPLE_REQUESTS, stock } from './support/sampleRequests.js';
import { fieldsOf, rowsOf, startShopWithRoutes } from './support/routeList.js';

const SECRET = 'Zanzibar';
const PLACEHOLDER = /\$(\w+)/g;
const isIdField = (name) => /^(id|mentions)$|Ids?$/.test(name) && name !== 'clientId';

const { shop, routes, frames } = await startShopWithRoutes({
  env: { REQUESTS_PER_MINUTE: '100000' },
});
afterAll(shop.close);
const neighbour = await shop.addShop('orchid', { name: SECRET });
const theirs = await stock(shop.url, neighbour, SECRET);
const administrator = await addAdministrator(shop);
const isForAdministrators = ({ url = '' }) => url.startsWith('/admin/');
const callerOf = (target) => (isForAdministrators(target) ? administrator : shop.somchai);
const guarded = routes.filter((route) => !route.isOpen);
const leak = new RegExp(
  [SECRET, 'orchid', neighbour.organization.id, ...Object.values(theirs)].join('|'),
);

/** Each specimen of a route or frame as JSON text, with a `$name` wherever an id goes. */
function textsOf({ name, url = '' }) {
  return [SAMPLE_REQUESTS[name] ?? {}]
    .flat()
    .map(({ $id = RECORD_AT[/^\/((admin\/)?[^/]+)/.exec(url)?.[1]], ...input }) => {
      const path = url.replace(
        /:(\w+)/g,
        (_, key) => `$${key === 'id' ? $id : key.replace(/Id$/, '')}`,
      );
      return JSON.stringify({ path, input });
    });
}

/** The request with our own ids, but for the one at `offset`, which becomes `id`. */
const filled = (text, ours, offset, id) =>
  JSON.parse(text.replace(PLACEHOLDER, (_, name, at) => (at === offset ? id : ours[name])));

function call(agent, { method }, { path, input }) {
  if (method === 'GET') return agent.get(`${path}?${new URLSearchParams(input)}`);
  return agent.call(method, path, input);
}

/** A frame's outcome in the shape of an HTTP answer. A heartbeat after it marks its end. */
async function send(agent, { name }, { input }) {
  const socket = await agent.socket();
  socket.send(name, input);
  socket.send('heartbeat');
  await socket.frame('heartbeat');
  socket.close();
  const [error] = socket.all('error');
  return { status: error?.status ?? 200, body: error ?? socket.all('message.ack') };
}

/** What the neighbour has stored, apart from what its own background work touches. */
async function neighbourRows() {
  const { channelAccounts: _checked, ...rows } = await rowsOf(shop, neighbour.organization);
  return rows;
}
await until(async () => (await neighbourRows()).lookups.length === 0);
await until(async () => (await neighbourRows()).messagesToIndex.length === 0);
await storeSomeFigures(shop.server.context, neighbour.organization.id);
const untouched = await neighbourRows();

test('the routes that take no token are the listed ones', () => {
  const open = routes.filter((route) => route.isOpen).map(({ name }) => name);
  expect(open.sort()).toEqual(Object.keys(OPEN_ROUTES).sort());
});

test('every specimen is of a route or frame that exists', () => {
  const names = [...routes, ...frames].map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(SAMPLE_REQUESTS)));
});

test.each(guarded)('$name is refused without a token', async ({ method, url }) => {
  for (const authorization of ['', 'Bearer made-up', `Bearer ${shop.mai.refreshToken}`]) {
    const { status, body, headers } = await shop.anyone.call(method, url, undefined, {
      authorization,
    });
    expect([status, body.code]).toEqual([401, 'sign_in_required']);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test.each(guarded.filter(isForAdministrators))(
  '$name is refused to a lead without the right',
  async ({ method, url }) => {
    const { status, body } = await shop.somchai.call(method, url);
    expect([status, body.code]).toEqual([403, 'administrators_only']);
  },
);

test.each(frames)('the frame $name is refused without a token', async ({ name }) => {
  const socket = await openSocket(shop.url);
  socket.send(name, {});
  expect([await socket.closed, socket.frames]).toEqual([4401, []]);
});

test('a temporary password opens only its replacement and the way out', async () => {
  const { temporaryPassword: password } = await shop.administer(resetPassword, {
    id: shop.dara.id,
  });
  const { body } = await shop.anyone.post('/auth/login', { ...shop.credentials('dara'), password });
  const dara = agentClient(() => shop.url, body);

  const opened = [];
  for (const { name, method, url } of guarded.filter((route) => route.url !== '/auth/logout')) {
    if ((await dara.call(method, url)).body.code !== 'password_change_required') opened.push(name);
  }
  expect(opened).toEqual(['POST /me/password']);
  expect((await dara.post('/auth/logout')).status).toBe(204);
});

const takesIds = ({ url = '', schemas }) =>
  url.includes(':') || schemas.flatMap(fieldsOf).some(isIdField);

test.each([...guarded, ...frames].filter(takesIds))(
  "$name gives nothing for another organization's ids",
  async (target) => {
    const ask = (request) => (target.method ? call : send)(callerOf(target), target, request);
    const texts = textsOf(target);
    for (const field of target.schemas.flatMap(fieldsOf).filter(isIdField)) {
      expect(texts.join(), `give ${field} in its specimen`).toContain(`"${field}":`);
    }

    for (const text of texts) {
      const ours = await stock(shop.url, shop, 'Ours');
      // First, so that no earlier success is simply answered again.
      for (const { 1: name, index } of text.matchAll(PLACEHOLDER)) {
        expect(theirs, 'name the record in RECORD_AT and make it in stock').toHaveProperty(name);
        const foreign = await ask(filled(text, ours, index, theirs[name]));
        const unknown = await ask(filled(text, ours, index, randomUUID()));
        const isInPath = index < text.indexOf('"input"');
        expect([foreign.status, foreign.body.code], name).toEqual([
          isInPath ? 404 : unknown.status,
          unknown.body.code,
        ]);
        expect(JSON.stringify(foreign.body), name).not.toMatch(leak);
      }
      // The specimen is sound, so it was the id that was refused above.
      const own = await ask(filled(text, ours));
      expect([200, 201, 204, 409], JSON.stringify(own.body)).toContain(own.status);
    }
    expect(await neighbourRows()).toEqual(untouched);
    expect(
      Object.values(await rowsOf(shop, shop.organization))
        .flat()
        .filter((row) => leak.test(row)),
    ).toEqual([]);
  },
);

test.each(guarded.filter(({ method, url }) => method === 'GET' && !url.includes(':')))(
  '$name holds nothing of another organization',
  async ({ url }) => {
    for (const query of ['', `?q=${SECRET}`]) {
      const { status, body } = await callerOf({ url }).get(url + query);
      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toMatch(leak);
    }
  },
);

test("a socket hears none of another organization's events or presence", async () => {
  const [ours, other] = [await shop.mai.socket(0), await neighbour.mai.socket()];
  other.send('presence.set', { conversationId: theirs.conversation, typing: true });
  await other.frame('presence');
  await neighbour.mai.reply(theirs.conversation, SECRET);
  await shop.chat('telegram', { name: 'Niran' }, 'The last word');
  await ours.frame('message.new', ({ text }) => text === 'The last word');

  expect(JSON.stringify(ours.frames)).not.toMatch(leak);
  expect(JSON.stringify(other.frames)).not.toContain('The last word');
});
