import { callJson } from '../http.js';
import { listOf } from '../fields.js';
import { AccountRejection, ChatRejection, RetryableError, PlatformRejection } from '../outcomes.js';

const DEFAULT_VERSION = 'v26.0';
// The longest list is an account's 6,000 templates.
const MAX_PAGES = 30;
// Meta throttles with HTTP 400, so only the code tells.
const THROTTLED = new Set([4, 17, 32, 613, 80001, 80006, 80007, 130429, 131016, 131056, 131057]);
const TAG_ABUSE = 2018338;
// Meta words these as "temporary downtime" and "failed to send", and says to try again.
const RETRYABLE = new Set([2, 131000]);
// "Invalid request or possible server error" does not say what became of the call.
const UNEXPLAINED = 1;
const OTHER_APP = 2018300;
const BAD_TOKEN = new Set([0, 102, 190]);
const BARRED = new Set([3, 10, 368, 131005, 131031, 131037, 131042, 131045, 131048, 131064]);
// Permission codes with these subcodes are about one chat: its window, its customer, or who holds it.
const ABOUT_ONE_CHAT = new Set([2018278, 2534022, 2018065, 2018108, 1545041, OTHER_APP]);

export const isBarred = ({ code, subcode }) =>
  (BARRED.has(code) || (code >= 200 && code <= 299)) && !ABOUT_ONE_CHAT.has(subcode);

// Messenger's subcodes and codes, and WhatsApp's codes.
const COMMON_REFUSALS = {
  refused_window: [2018278, 2534022, 2018065, 131047],
  refused_recipient: [551, 1545041, 2018108, 2018001, 131026],
  refused_marketing: [131049, 131050, 130472],
  refused_file: [131053],
  refused_template: [132000, 132001, 132005, 132007, 132012, 132015, 132016],
};

export function failureCodeOf({ code, subcode }) {
  const isAmong = ([, codes]) => codes.includes(subcode) || codes.includes(code);
  const [common] = Object.entries(COMMON_REFUSALS).find(isAmong) ?? [];
  return common ?? (isBarred({ code, subcode }) ? 'refused_account' : 'refused');
}

function graphFault(error, isSend) {
  // Meta's errors all have a code, so this is the word of something in between, such as a proxy.
  if (error.code === undefined) return new Error('no usable answer (an error without a code)');
  const reason = error.error_data?.details ?? error.error_user_msg ?? error.message;
  const codes = { code: error.code, subcode: error.error_subcode };
  if (codes.code === UNEXPLAINED) return new Error(reason);
  if (RETRYABLE.has(codes.code)) return new RetryableError(reason);
  if (isSend && codes.subcode === OTHER_APP) return new ChatRejection('held_by_other_app', codes);
  if (BAD_TOKEN.has(codes.code)) return new AccountRejection('credentials', reason, codes);
  if ((THROTTLED.has(codes.code) && codes.subcode !== TAG_ABUSE) || error.is_transient)
    return new RetryableError(reason);
  // A sound account may lack the permission for a lookup, such as a customer's name.
  if (isSend && isBarred(codes)) return new AccountRejection('restricted', reason, codes);
  return new PlatformRejection(reason, { ...codes, failureCode: failureCodeOf(codes) });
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

/** The cursor of the page after this answer's, if there is one. */
export const nextCursor = ({ paging }) => (paging?.next ? paging.cursors.after : undefined);

/** All of a list, which `pageAt(query)` gives a page at a time. */
export async function wholeList(pageAt) {
  const listed = [];
  let after;
  for (let page = 0; page < MAX_PAGES; page += 1) {
    const answer = await pageAt({ limit: 200, ...(after && { after }) });
    listed.push(...listOf(answer.data));
    after = nextCursor(answer);
    if (!after) break;
  }
  return listed;
}
