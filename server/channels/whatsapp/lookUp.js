import { domains } from '../meta/domains.js';
import { call } from './account.js';

/** An address lasts five minutes, so each try asks for a new one. */
export async function locate(client, { source }) {
  const { url } = await call(client, encodeURIComponent(source));
  return { url, domains, headers: { authorization: `Bearer ${client.settings.accessToken}` } };
}
