import { request } from 'undici';
import { networkFault } from './outcomes.js';

/** One JSON call to a platform. Resolves to its body whatever the status, which each reads its own way. */
export async function callJson(url, { method, headers, query, body, timeoutMs }) {
  try {
    const answer = await request(url, {
      method: method ?? (body ? 'POST' : 'GET'),
      headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
      query,
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return await answer.body.json();
  } catch (error) {
    throw networkFault(error);
  }
}
