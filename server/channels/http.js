import { request } from 'undici';
import { networkFault, RetryableError } from './outcomes.js';

function encoded(body) {
  if (!body || body[Symbol.toStringTag] === 'FormData') return { body };
  return { body: JSON.stringify(body), type: { 'content-type': 'application/json' } };
}

/**
 * One call to a platform, with a JSON or undici `FormData` body. Resolves to the JSON answer, which
 * each platform reads its own way. Redirects are not followed, so a token goes to one origin only.
 */
export async function callJson(url, { method, headers, query, body: given, timeoutMs, signal }) {
  const { body, type } = encoded(given);
  // A timer of our own: Node 20 can collect an `AbortSignal.timeout` that only `any` refers to.
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(new DOMException('', 'TimeoutError')), timeoutMs);
  let answer;
  try {
    answer = await request(url, {
      method: method ?? (body ? 'POST' : 'GET'),
      headers: { ...headers, ...type },
      query,
      body,
      signal: signal ? AbortSignal.any([giveUp.signal, signal]) : giveUp.signal,
    });
    if (answer.statusCode !== 429) return await answer.body.json();
    await answer.body.dump();
  } catch (error) {
    throw networkFault(error);
  } finally {
    clearTimeout(timer);
  }
  throw new RetryableError('Too many requests', answer.headers['retry-after'] * 1000 || undefined);
}
