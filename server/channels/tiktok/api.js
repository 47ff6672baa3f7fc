import { callJson } from '../http.js';
import { AccountRejection, RetryableError, PlatformRejection } from '../outcomes.js';

const THROTTLED = new Set([40100, 40016]);
const STALE_TOKEN = new Set([40102, 40104, 40105]);
const AGAINST_RULES = 40064;

/** A call that carries no access token. TikTok's errors arrive inside HTTP 200: only code 0 is success. */
export async function callAsApp({ settings, timeoutMs, signal }, path, options) {
  const base = settings.apiBase ?? 'https://business-api.tiktok.com';
  const { code, message, data } = await callJson(`${base}/open_api/v1.3/${path}/`, {
    timeoutMs,
    signal,
    ...options,
  });
  if (code === 0) return data;
  if (THROTTLED.has(code)) throw new RetryableError(message);
  if (STALE_TOKEN.has(code)) throw new AccountRejection('credentials', message, { code });
  if (code === AGAINST_RULES)
    throw new PlatformRejection(message, { code, failureCode: 'refused_rules' });
  throw code < 50_000 ? new PlatformRejection(message, { code }) : new Error(message);
}

/** A call for the account. One whose token is turned down is made once more, with a renewed token. */
export async function call(client, path, options) {
  const attempt = () =>
    callAsApp(client, path, {
      ...options,
      headers: { 'access-token': client.settings.accessToken },
    });
  const data = await attempt().catch(async (error) => {
    if (!(error instanceof AccountRejection)) throw error;
    await client.renew();
    return attempt();
  });
  client.ruleOut('credentials');
  return data;
}
