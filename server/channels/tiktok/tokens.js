import { AccountRejection, advising, RetryableError, PlatformRejection } from '../outcomes.js';
import { callAsApp } from './api.js';

const NEEDED_SCOPES = ['message.list.read', 'message.list.send', 'message.list.manage'];
const SCOPES = [...NEEDED_SCOPES, 'user.account.type'];

// Never cut short by a stop: TikTok may have spent the old token by then.
const callOauth = (client, path, body) =>
  callAsApp(client, `tt_user/oauth2/${path}`, {
    body: { client_id: client.settings.appId, client_secret: client.settings.appSecret, ...body },
    signal: null,
  });

const grantOf = (data) => ({
  tokens: { accessToken: data.access_token, refreshToken: data.refresh_token },
  lastsMs: data.expires_in * 1000,
});

/** Where the account's owner allows our app. */
export function consentUrl({ appId, apiBase = 'https://www.tiktok.com' }, { redirectUrl, state }) {
  const query = new URLSearchParams({
    client_key: appId,
    response_type: 'code',
    redirect_uri: redirectUrl,
    scope: SCOPES.join(','),
    state,
    // Without it, an owner who has allowed the app before is sent back with no code.
    disable_auto_auth: '1',
  });
  return `${apiBase}/v2/auth/authorize?${query}`;
}

/** Trades the code of a consent for the account's id and tokens. */
export async function redeem(client, { code, redirectUrl }) {
  const data = await callOauth(client, 'token', {
    grant_type: 'authorization_code',
    auth_code: code,
    redirect_uri: redirectUrl,
  }).catch(advising(() => 'appSecret is wrong, or the consent is more than ten minutes old'));

  const granted = data.scope.split(',').map((scope) => scope.trim());
  const missing = NEEDED_SCOPES.filter((scope) => !granted.includes(scope));
  if (missing.length > 0) {
    throw Object.assign(new PlatformRejection(`not granted: ${missing.join(', ')}`), {
      advice: "Leave every permission switched on at TikTok's page",
    });
  }
  const { tokens, lastsMs } = grantOf(data);
  return { tokens: { ...tokens, businessId: data.open_id }, lastsMs };
}

export async function renew(client) {
  const body = { grant_type: 'refresh_token', refresh_token: client.settings.refreshToken };
  try {
    return grantOf(await callOauth(client, 'refresh_token', body));
  } catch (error) {
    if (error instanceof PlatformRejection)
      throw new AccountRejection('credentials', error.message, error);
    // Whatever became of the renewal, the call that waits for it was not taken.
    throw new RetryableError(error.message);
  }
}

export const disconnect = (client) =>
  callOauth(client, 'revoke', { access_token: client.settings.accessToken });
