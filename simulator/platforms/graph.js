import { createHmac } from 'node:crypto';
import { token } from '../ids.js';

export class GraphError extends Error {
  constructor(code, message, extra = {}) {
    super(message);
    this.body = {
      error: { message, type: 'OAuthException', code, ...extra, fbtrace_id: token(9) },
    };
  }
}

export const APP_ID = '1517776481860111';

/** One page of a list, with Graph's cursors. */
export function pageOf(list, { after = 0, limit }, most) {
  const end = Number(after) + Math.min(limit ?? most, most);
  const next = end < list.length ? 'https://graph.facebook.com/next' : undefined;
  return {
    data: list.slice(Number(after), end),
    paging: { cursors: { before: String(after), after: String(end) }, next },
  };
}

/** Each Meta product's answers, by the kind of account that the token belongs to. */
export const graphProducts = {};

/** Meta escapes slashes and everything outside ASCII, and signs those bytes. */
export function sign({ settings }, payload) {
  const body = JSON.stringify(payload)
    .replaceAll('/', '\\/')
    .replace(
      /[\u0080-\uffff]/g,
      (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
  const signature = createHmac('sha256', settings.appSecret).update(body).digest('hex');
  return { body, headers: { 'x-hub-signature-256': `sha256=${signature}` } };
}

export async function enterCallback(account, url, fields) {
  const query = {
    'hub.mode': 'subscribe',
    'hub.verify_token': account.settings.verifyToken,
    'hub.challenge': token(),
  };
  const answer = await fetch(`${url}?${new URLSearchParams(query)}`);
  if (answer.status !== 200 || (await answer.text()) !== query['hub.challenge']) {
    throw new Error("The callback URL or verify token couldn't be validated");
  }
  account.callbackUrl = url;
  account.dashboardFields = fields;
  if (account.subscribedFields) account.webhook = { url };
}

/** Nothing is delivered until the app is also subscribed to the account. */
export function subscribe({ world, account, query }) {
  account.subscribedFields = query.subscribed_fields?.split(',') ?? [];
  account.webhook = account.callbackUrl ? { url: account.callbackUrl } : null;
  world.changed();
  return { success: true };
}

export function unsubscribe({ world, account }) {
  account.subscribedFields = null;
  account.webhook = null;
  world.changed();
  return { success: true };
}

const subscriptionsOf = ({ id }) => ({
  'GET app': () => ({ id: APP_ID, name: 'Simulated app' }),
  [`GET ${id}/subscribed_apps`]: ({ account: { subscribedFields } }) => ({
    data: subscribedFields ? [{ id: APP_ID, subscribed_fields: subscribedFields }] : [],
  }),
  [`DELETE ${id}/subscribed_apps`]: unsubscribe,
});

function checkToken(account, given, { appsecret_proof: proof }) {
  // Meta does quote a token that it cannot read.
  if (!account) throw new GraphError(190, `Malformed access token ${given}`);
  if (account.isRevoked)
    throw new GraphError(190, 'Error validating access token: The session has been invalidated');
  const expected = createHmac('sha256', account.settings.appSecret).update(given).digest('hex');
  if (proof && proof !== expected)
    throw new GraphError(100, 'Invalid appsecret_proof provided in the API argument');
}

async function answer(world, { method, params, headers, query, body }) {
  const given = headers.authorization?.replace('Bearer ', '') ?? query.access_token;
  const account = [...world.accounts.values()].find(
    ({ kind, settings }) =>
      graphProducts[kind] && (settings.accessToken ?? settings.pageToken) === given,
  );
  checkToken(account, given, query);

  const path = [params.id, params.edge].filter(Boolean).join('/');
  const endpoints = { ...subscriptionsOf(account), ...graphProducts[account.kind](account) };
  // A file or a person is asked for by its own id.
  const endpoint = endpoints[`${method} ${path}`] ?? endpoints[`${method} *`];
  const result = await endpoint?.({ world, account, id: path, query, body: body ?? {} });
  if (!result) {
    const message = `Unsupported ${method.toLowerCase()} request. Object with ID '${params.id}' does not exist`;
    throw new GraphError(100, message, { error_subcode: 33 });
  }
  return result;
}

export function serve(app, world) {
  app.all('/:version(^v\\d+\\.0$)/:id/:edge?', async (request, reply) => {
    try {
      return await answer(world, request);
    } catch (error) {
      if (!(error instanceof GraphError)) throw error;
      return reply.code(400).send(error.body);
    }
  });
}
