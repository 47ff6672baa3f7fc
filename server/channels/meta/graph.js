import { callJson } from '../http.js';
import { AccountRejection, RetryableError, PlatformRejection } from '../outcomes.js';

const DEFAULT_VERSION = 'v26.0';
// Meta throttles with HTTP 400, so only the code tells.
const THROTTLED = new Set([4, 17, 32, 613, 80001, 80006, 80007, 130429, 131016, 131056, 131057]);
const TAG_ABUSE = 2018338;
const UNEXPLAINED = new Set([1, 2, 131000]);
const BAD_TOKEN = new Set([0, 102, 190]);
const BARRED = new Set([3, 10, 368, 131005, 131031, 131037, 131042, 131045, 131048, 131064]);
// Permission codes with these subcodes are about one chat: its window, or its customer.
const ABOUT_ONE_CHAT = new Set([2018278, 2534022, 2018065, 2018108, 1545041]);

export const isBarred = ({ code, subcode }) =>
  (BARRED.has(code) || (code >= 200 && code <= 299)) && !ABOUT_ONE_CHAT.has(subcode);

function graphFault(error, isSend) {
  // Meta's errors all have a code, so this is the word of something in between, such as a proxy.
  if (error.code === undefined) return new Error('no usable answer (an error without a code)');
  const reason = error.error_data?.details ?? error.error_user_msg ?? error.message;
  const codes = { code: error.code, subcode: error.error_subcode };
  if (UNEXPLAINED.has(codes.code)) return new Error(reason);
  if (BAD_TOKEN.has(codes.code)) return new AccountRejection('credentials', reason, codes);
  if ((THROTTLED.has(codes.code) && codes.subcode !== TAG_ABUSE) || error.is_transient)
    return new RetryableError(reason);
  // A sound account may lack the permission for a lookup, such as a customer's name.
  if (isSend && isBarred(codes)) return new AccountRejection('restricted', reason, codes);
  return new PlatformRejection(reason, codes);
}

export async function callGraph({ settings, timeoutMs, signal, ruleOut }, token, path, options) {
  const { apiBase = 'https://graph.facebook.com', graphVersion = DEFAULT_VERSION } = settings;
  const isSend = path.endsWith('/messages');
  const answer = await callJson(`${apiBase}/${graphVersion}/${path}`, {
    ...options,
    headers: { authorization: `Bearer ${token}` },
    timeoutMs,
    signal,
  });
  if (answer.error) throw graphFault(answer.error, isSend);
  ruleOut('credentials');
  if (isSend) ruleOut('restricted');
  return answer;
}
