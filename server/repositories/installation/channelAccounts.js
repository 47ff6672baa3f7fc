import { sql } from 'kysely';
import { firstCompiledOnce } from '../../db/compiledOnce.js';
import { sharedRead } from '../../db/sharedRead.js';
import { unsealAccount } from '../organization/channelAccounts.js';

const bothIds = sql`${sql.ref('chatId')} || ' ' || coalesce(${sql.ref('otherChatId')}, '')`;

/** The ids of the chats that agents have linked for alerts, so that a webhook needs no second query. */
const linkedChatIds = (eb) =>
  eb
    .selectFrom('alertLinks')
    .select(sql`coalesce(string_agg(${bothIds}, ' '), '')`.as('ids'))
    .whereRef('alertLinks.orgId', '=', 'channelAccounts.orgId')
    .whereRef('alertLinks.accountId', '=', 'channelAccounts.id')
    .as('linkedChatIds');

const byAddress = sharedRead(
  firstCompiledOnce((db, { kind, id }) =>
    db
      .selectFrom('channelAccounts')
      .selectAll()
      .select(linkedChatIds)
      .where('kind', '=', kind)
      .where('id', '=', id),
  ),
);

export default function channelAccounts({ db, vault, now }) {
  const all = () => db.selectFrom('channelAccounts').selectAll();
  const inUse = (kind) => all().where('kind', '=', kind).where('removedAt', 'is', null);
  const first = async (query) => unsealAccount(vault, await query.executeTakeFirst());
  const each = async (query) => (await query.execute()).map((row) => unsealAccount(vault, row));

  return {
    /** Removed accounts too. */
    get: async (kind, id) => unsealAccount(vault, await byAddress(db, { kind, id })),
    byExternalId: (kind, externalId) => first(inUse(kind).where('externalId', '=', externalId)),
    inUse: (kind) => each(inUse(kind)),

    dueForCheck: (limit) => each(all().where('checkAt', '<=', now).orderBy('checkAt').limit(limit)),
  };
}
