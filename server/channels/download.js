import { request } from 'undici';
import { networkFault, PlatformRejection } from './outcomes.js';

const MAX_REDIRECTS = 3;

/** The host said that it has no such file, which a new address or a little time sometimes fixes. */
export class NotThere extends Error {}

/** An account with `apiBase` keeps to that origin, and any other to its platform's own domains. */
export function mayDownload(address, { apiBase }, domains) {
  if (!URL.canParse(address)) return false;
  const { origin, protocol, hostname, port } = new URL(address);
  if (apiBase) return origin === new URL(apiBase).origin;
  const isOwn = domains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
  return isOwn && protocol === 'https:' && port === '';
}

/** Opens a file that a channel's `locate` found. Its headers go to the first origin only. */
export async function download({ url, headers, domains }, { settings, timeoutMs, signal }) {
  let address = url;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
    if (!mayDownload(address, settings, domains)) {
      const host = URL.canParse(address) ? new URL(address).host : 'no host';
      throw new PlatformRejection(`the file is not on the platform's own hosts (${host})`);
    }
    const isFirstOrigin = new URL(address).origin === new URL(url).origin;
    const answer = await request(address, {
      headers: { 'user-agent': 'team-inbox', ...(isFirstOrigin && headers) },
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
      signal,
    }).catch((error) => Promise.reject(networkFault(error)));

    const { statusCode: status, body } = answer;
    const { location, 'content-type': type, 'content-length': length } = answer.headers;
    if (status === 200) return { stream: body, mimeType: type?.toString(), size: Number(length) };
    await body.dump();
    if (status >= 500 || status === 429) throw new Error(`the file's host answered ${status}`);
    if (status >= 400 || !location) throw new NotThere(`the file's host answered ${status}`);
    address = new URL(location, address).href;
  }
  throw new PlatformRejection('the file is behind too many redirects');
}
