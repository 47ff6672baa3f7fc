import { callJson } from '../http.js';
import { NotTaken, Refused } from '../outcomes.js';

const VERSION = 'v26.0';
// Meta throttles with HTTP 400, so only the code tells.
const THROTTLED = new Set([4, 17, 32, 613, 80001, 80006, 80007, 130429, 131056]);
const UNEXPLAINED = new Set([1, 2, 131000]);

function graphFault(error) {
  const reason = error.error_data?.details ?? error.error_user_msg ?? error.message;
  if (THROTTLED.has(error.code)) return new NotTaken(reason);
  return UNEXPLAINED.has(error.code) ? new Error(reason) : new Refused(reason);
}

export async function callGraph({ settings, timeoutMs }, token, path, options) {
  const base = settings.apiBase ?? 'https://graph.facebook.com';
  const headers = { authorization: `Bearer ${token}` };
  const answer = await callJson(`${base}/${VERSION}/${path}`, { ...options, headers, timeoutMs });
  if (answer.error) throw graphFault(answer.error);
  return answer;
}
