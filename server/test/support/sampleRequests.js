// One working request for each route and frame that takes an id, for tenantIsolation.test.js.
// `$name` stands for that record's id in `stock`. Routes that take no id need no line.
import { randomUUID } from 'node:crypto';
import { addAgent } from '../../services/admin/agentAccounts.js';
import { connectChannel } from '../../services/admin/channels.js';
import { addWalkIn, postOrder } from './records.js';
import { until } from './waiting.js';

const DUE = '2040-01-01T09:00:00.000Z';
const deal = { title: 'Wedding tea', amount: '90' };
const task = { title: 'Call back', dueAt: DUE };
const items = [{ name: 'Tea', qty: 1, unitPrice: 5 }];
const message = { clientId: 'k1', text: 'Hi', mediaId: '$media', quoteId: '$message' };
const note = { clientId: 'k2', text: 'Look', kind: 'note', mentions: ['$agent'] };

/** What `:id` names, by what comes before it in a route's path; other parameters name themselves. */
export const RECORD_AT = {
  'admin/agents': 'leaver',
  'admin/channels': 'spareAccount',
  'admin/customers': 'walkIn',
  agents: 'agent',
  channels: 'account',
  conversations: 'conversation',
  customers: 'customer',
  deals: 'deal',
  labels: 'label',
  me: 'device',
  messages: 'message',
  orders: 'order',
  'saved-replies': 'savedReply',
  tasks: 'task',
};

/** The body, or for a GET the query. A list holds several, where fields exclude each other. */
export const SAMPLE_REQUESTS = {
  'GET /conversations': { labelId: '$label', assigneeId: '$agent' },
  'GET /conversations/counts': { labelId: '$label', assigneeId: '$agent' },
  'PUT /inbox-settings': { roundRobinExcludedIds: ['$agent'] },
  'PATCH /conversations/:id': { assigneeId: '$agent', seenAssigneeId: null },
  'POST /conversations/:id/read': { seq: 1 },
  'POST /conversations/:id/messages': [message, note],
  'PATCH /customers/:id': { name: 'Lina' },
  'DELETE /customers/:id': { $id: 'walkIn' },
  'POST /customers/:id/merge': { $id: 'walkIn', intoId: '$customer' },
  'POST /customers/:id/conversations': {
    $id: 'walkIn',
    accountId: '$account',
    clientId: 'k3',
    template: { name: 'invoice', language: 'en', values: { 1: '17' } },
    mediaId: '$media',
  },
  'GET /deals': { customerId: '$customer' },
  'POST /deals': { ...deal, customerId: '$customer', ownerId: '$agent' },
  'PATCH /deals/:id': { ownerId: '$agent' },
  'GET /tasks': { customerId: '$customer', assigneeId: '$agent' },
  'POST /tasks': { ...task, customerId: '$customer', assigneeId: '$agent' },
  'PATCH /tasks/:id': { assigneeId: '$agent' },
  'GET /orders': { customerId: '$customer' },
  'POST /orders': { items, customerId: '$customer', conversationId: '$conversation' },
  'PATCH /orders/:id': { deliveryNote: 'Gate' },
  'GET /orders/sums': { customerId: '$customer' },
  'GET /orders/batch': { customerId: '$customer' },
  'GET /orders/export': { customerId: '$customer' },
  'POST /orders/dispatch': { ids: ['$order'], dispatched: true },
  'PUT /labels/:id': { name: 'Renamed' },
  'GET /messages': { q: 'hello', conversationId: '$conversation' },
  'POST /saved-replies': { shortcut: 'priced', mediaIds: ['$media'] },
  'PUT /saved-replies/:id': { shortcut: 'renamed', text: 'Hello', mediaIds: ['$media'] },
  'PUT /agents/:id/away': { away: false },
  'POST /agents/:id/reassign': { assigneeId: '$lead' },
  'POST /admin/agents/:id/role': { role: 'lead' },
  'POST /admin/agents/:id/admin': { isAdmin: false },
  'POST /admin/agents/:id/disable': { heirId: '$agent' },
  'PATCH /admin/channels/:id': { name: 'Renamed' },
  'GET /admin/channels/:id/alert-template': { $id: 'account' },
  'PUT /admin/channels/:id/alert-template': { $id: 'account', dailyCap: 20 },
  'GET /reports': { agentId: '$agent' },
  'GET /reports/export': { agentId: '$agent', format: 'csv' },
  'GET /admin/channels/:id/owners': { $id: 'bot' },
  'POST /admin/channels/:id/owners': { $id: 'bot', owner: '4821', approved: true },
  'GET /admin/audit': { agentId: '$agent' },
  'POST /me/notifications/seen': { task: { id: '$task', dueAt: DUE } },
  'message.send': [message, note].map((body) => ({ ...body, conversationId: '$conversation' })),
  'presence.set': { conversationId: '$conversation' },
};

/** The routes that take no token, each with what guards it in its place. */
export const OPEN_ROUTES = {
  'GET /': 'the web app',
  'GET /app': 'the web app',
  'GET /app/*': 'the web app',
  'GET /console': "the administrator's page, which holds no data",
  'GET /console/*': "the administrator's page, which holds no data",
  'GET /health': 'says only that the server is up',
  'GET /socket': 'its first frame carries the token',
  'POST /auth/login': 'the password',
  'POST /auth/refresh': 'the refresh token',
  'POST /auth/revoke': 'the sign-out key',
  'POST /setup': 'the link that serve prints',
  'POST /setup/check': 'the link that serve prints',
  'GET /photos/:id': 'a random address',
  'GET /media/:id': 'a signed address',
  'GET /media/:id/thumbnail': 'a signed address',
  'GET /consent/tiktok/': 'the state that the administrator was given',
  'GET /webhooks/:kind/:id': "the account's verify token",
  'POST /webhooks/:kind/:id': "the platform's signature",
};

async function upload(url, { accessToken }) {
  const body = new FormData();
  body.set('file', new Blob(['%PDF-1.4'], { type: 'application/pdf' }), 'prices.pdf');
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await fetch(`${url}/media`, { method: 'POST', headers, body })).json();
}

/** An account that a test may remove. Its calls go to the server itself, which knows none of them. */
const addSpareAccount = (url, team, name, pageId) =>
  team.administer(connectChannel, {
    kind: 'messenger',
    name,
    settings: { pageId, pageToken: 'unused', appSecret: 'unused', apiBase: url },
    check: false,
  });

let serial = 0;

/** The ids of one new record of each kind, made by the lead of `team`. Each holds the word `mark`. */
export async function stock(url, team, mark) {
  const lead = team.somchai;
  const number = String(++serial).padStart(4, '0');
  const made = async (path, body) => (await lead.post(path, body)).body.id;
  const { id, customerId } = await team.chat(
    'whatsapp',
    { name: mark, phone: `+8490123${number}` },
    mark,
  );
  await team.signIn('somchai');

  return {
    agent: team.mai.id,
    lead: lead.id,
    leaver: (await team.administer(addAgent, { email: `${number}@shop.example`, name: mark })).id,
    spareAccount: (await addSpareAccount(url, team, mark, number)).id,
    account: team.accounts.whatsapp.id,
    bot: team.accounts.telegram.id,
    conversation: id,
    customer: customerId,
    message: (await until(async () => (await lead.messages(id))[0])).id,
    device: (await lead.get('/me/devices')).body.items[1].id,
    walkIn: (await addWalkIn(lead, { name: mark, phone: `091123${number}` })).id,
    media: (await upload(url, lead)).id,
    order: (await postOrder(lead, customerId, { deliveryNote: mark, clientId: randomUUID() })).body
      .id,
    deal: await made('/deals', { ...deal, title: mark, customerId }),
    task: await made('/tasks', { ...task, title: mark, customerId }),
    label: await made('/labels', { name: mark + number }),
    savedReply: await made('/saved-replies', { shortcut: `s${number}`, text: mark }),
  };
}
