// A business account's own side of TikTok: consent, tokens and the app's webhook.
import { digits, token } from '../ids.js';
import { isCallbackUrl } from '../webhooks.js';

const TOKEN_SECONDS = 86_400;
const CODE_MS = 600_000;

export const path = (name) => `/open_api/v1.3/${name}/`;
export const ok = (data) => ({ code: 0, message: 'OK', request_id: token(9), data });
export const refusal = (code, message) => ({ code, message, request_id: token(9), data: {} });

const newTokens = () => ({ accessToken: `act.${token()}`, refreshToken: `rft.${token()}` });

export function newAccount() {
  const id = `_000${token(9)}`;
  const app = { appId: digits(19), appSecret: token() };
  return { id, settings: { ...app, businessId: id, ...newTokens() } };
}

export const businessWithToken = (world, given) =>
  world.findAccount(
    'tiktok',
    ({ settings, isRevoked, tokenEndsAt = Infinity }) =>
      settings.accessToken === given && !isRevoked && world.now() < tokenEndsAt,
  );

const accountsOfApp = (world, appId, appSecret) =>
  [...world.accounts.values()].filter(
    ({ kind, settings }) =>
      kind === 'tiktok' && settings.appId === appId && settings.appSecret === appSecret,
  );

/** Both old tokens stop working at once, the strictest that TikTok could be. */
function grant(world, account, scope) {
  Object.assign(account.settings, newTokens());
  account.isRevoked = false;
  account.tokenEndsAt = world.now() + TOKEN_SECONDS * 1000;
  account.grants = (account.grants ?? 0) + 1;
  world.changed();
  return ok({
    access_token: account.settings.accessToken,
    expires_in: TOKEN_SECONDS,
    refresh_token: account.settings.refreshToken,
    refresh_token_expires_in: 365 * TOKEN_SECONDS,
    token_type: 'Bearer',
    open_id: account.id,
    scope,
  });
}

/** The owner allows the app at once, withholding the account's `withheldScope` if it has one. */
function consent(world, { query }, reply) {
  const account = world.findAccount(
    'tiktok',
    ({ settings }) => settings.appId === query.client_key,
  );
  if (!account || !isCallbackUrl(query.redirect_uri) || !query.redirect_uri.endsWith('/'))
    return reply.code(400).send('client_key or redirect_uri is not registered');
  const scopes = query.scope.split(',').filter((scope) => scope !== account.withheldScope);
  account.consent = {
    code: token(),
    redirectUri: query.redirect_uri,
    scope: scopes.join(','),
    endsAt: world.now() + CODE_MS,
  };
  const answer = new URLSearchParams({ code: account.consent.code, state: query.state });
  return reply.redirect(`${query.redirect_uri}?${answer}`);
}

const oauth = {
  token(world, accounts, body) {
    const account = accounts.find(({ consent }) => consent?.code === body.auth_code);
    const { redirectUri, endsAt, scope } = account?.consent ?? {};
    if (!account || redirectUri !== body.redirect_uri || world.now() > endsAt)
      return refusal(40110, 'The auth_code is used or has expired.');
    account.consent = null;
    return grant(world, account, scope);
  },

  refresh_token(world, accounts, body) {
    const account = accounts.find(({ settings }) => settings.refreshToken === body.refresh_token);
    return account && !account.isRevoked
      ? grant(world, account)
      : refusal(40107, 'The refresh token is invalid.');
  },

  revoke(world, _accounts, body) {
    const account = businessWithToken(world, body.access_token);
    if (!account) return refusal(40105, 'Access token is incorrect or has been revoked.');
    account.isRevoked = true;
    world.changed();
    return ok({});
  },
};

const webhookOf = ([{ settings, webhook }]) =>
  ok({ app_id: settings.appId, event_type: 'DIRECT_MESSAGE', callback_url: webhook?.url });

function updateWebhook(world, accounts, body) {
  if (body.event_type !== 'DIRECT_MESSAGE' || !isCallbackUrl(body.callback_url))
    return refusal(40002, 'Param callback_url is invalid.');
  for (const account of accounts) account.webhook = { url: body.callback_url };
  world.changed();
  return webhookOf(accounts);
}

export function serveAccounts(app, world) {
  const asApp =
    (endpoint) =>
    ({ query, body = query }) => {
      const { app_id: id = body.client_id, secret = body.client_secret } = body;
      const accounts = accountsOfApp(world, id, secret);
      if (accounts.length === 0) return refusal(40001, 'The app id or secret is incorrect.');
      return endpoint(world, accounts, body);
    };

  app.get('/v2/auth/authorize', (request, reply) => consent(world, request, reply));
  for (const [name, endpoint] of Object.entries(oauth))
    app.post(path(`tt_user/oauth2/${name}`), asApp(endpoint));
  app.post(path('business/webhook/update'), asApp(updateWebhook));
  app.get(
    path('business/webhook/list'),
    asApp((_world, accounts) => webhookOf(accounts)),
  );
}
