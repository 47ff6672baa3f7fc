import { unsealAccount } from '../organization/channelAccounts.js';

export default function channelAccounts({ db, vault }) {
  const first = async (kind, column, value) => {
    const query = db.selectFrom('channelAccounts').selectAll().where('kind', '=', kind);
    return unsealAccount(vault, await query.where(column, '=', value).executeTakeFirst());
  };

  return {
    get: (kind, id) => first(kind, 'id', id),
    byExternalId: (kind, externalId) => first(kind, 'externalId', externalId),
  };
}
