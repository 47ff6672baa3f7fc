import { domains } from '../meta/domains.js';
import { PlatformRejection } from '../outcomes.js';
import { call } from './account.js';
import { listChats, personIn } from './history.js';

export const locate = async (_client, { source }) => ({ url: source, domains });

async function nameInProfile(client, psid) {
  const query = { fields: 'first_name,last_name' };
  const profile = await call(client, encodeURIComponent(psid), { query });
  return [profile.first_name, profile.last_name].filter(Boolean).join(' ') || profile.name;
}

async function nameInChat(client, psid) {
  const { data } = await listChats(client, { user_id: psid, fields: 'participants' });
  return data?.[0] && personIn(data[0], client.settings.pageId)?.name;
}

/** A profile needs an approval that many apps lack. The chat's list of participants does not. */
export async function nameOf(client, { psid }) {
  const name = await nameInProfile(client, psid).catch((error) => {
    if (!(error instanceof PlatformRejection) || error.problem) throw error;
  });
  return name || nameInChat(client, psid);
}
