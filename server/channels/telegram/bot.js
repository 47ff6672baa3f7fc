import {
  AccountRejection,
  ChatRejection,
  networkFault,
  RetryableError,
  PlatformRejection,
} from '../outcomes.js';

const PROBLEMS = { 401: 'credentials', 404: 'credentials', 409: 'conflict' };

const BUSINESS_REFUSALS = [
  [/BUSINESS_PEER_USAGE_MISSING/, 'business_window_closed'],
  [/BUSINESS_PEER_INVALID/, 'business_chat_not_shared'],
  [/BUSINESS_CONNECTION_INVALID|business connection not found/, 'business_disconnected'],
];

const OUT_OF_REACH = /blocked by the user|user is deactivated|can't initiate|chat not found/;

function botFault({ error_code: code, description, parameters }) {
  const [, failureCode] = BUSINESS_REFUSALS.find(([words]) => words.test(description)) ?? [];
  if (failureCode) return new ChatRejection(failureCode, { code });
  if (code === 429) return new RetryableError(description, (parameters.retry_after ?? 1) * 1000);
  if (PROBLEMS[code]) return new AccountRejection(PROBLEMS[code], description, { code });
  if (OUT_OF_REACH.test(description))
    return new PlatformRejection(description, { code, failureCode: 'refused_recipient' });
  return code < 500 ? new PlatformRejection(description, { code }) : new Error(description);
}

/**
 * Runs `use(api, grammy)` with the account's Bot API, turning grammy's errors (which can hold the
 * token) into ours.
 */
export async function callBot({ settings, timeoutMs, signal, ruleOut }, use) {
  const grammy = await import('grammy');
  const api = new grammy.Api(settings.botToken, {
    apiRoot: settings.apiBase ?? 'https://api.telegram.org',
    timeoutSeconds: timeoutMs / 1000,
    baseFetchConfig: { redirect: 'error' },
  });
  api.config.use((call, method, payload) => call(method, payload, signal));
  try {
    const result = await use(api, grammy);
    ruleOut('credentials');
    return result;
  } catch (error) {
    if (error instanceof grammy.HttpError) throw networkFault(error.error);
    throw error instanceof grammy.GrammyError ? botFault(error) : error;
  }
}
