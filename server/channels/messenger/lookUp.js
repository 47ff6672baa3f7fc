import { domains } from '../meta/domains.js';
import { call } from './account.js';

export const locate = async (_line, { source }) => ({ url: source, domains });

export async function nameOf(client, { psid }) {
  const query = { fields: 'first_name,last_name' };
  const profile = await call(client, encodeURIComponent(psid), { query });
  return [profile.first_name, profile.last_name].filter(Boolean).join(' ') || profile.name;
}
