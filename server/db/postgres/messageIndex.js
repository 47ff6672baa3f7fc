import { sql } from 'kysely';
import { compiledOnce } from '../compiledOnce.js';

const KEY = 'text collate "C" not null';
const trigger = (name, when, body) => [
  `create or replace function "${name}"() returns trigger language plpgsql
    as $$ begin ${body} return null; end $$`,
  `create trigger "${name}" ${when} execute function "${name}"()`,
];
const QUEUE = `insert into "messagesToIndex" values (new.id, new."orgId") on conflict do nothing;`;

const schema = [
  `create table if not exists "messagesToIndex" (id ${KEY} primary key, "orgId" ${KEY})`,
  `create table if not exists "messageIndex" (id ${KEY} primary key, "orgId" ${KEY},
    place bigint not null, tokens integer[] not null, unique ("orgId", place))`,
  `create index if not exists "messageIndexByToken" on "messageIndex" using gin (tokens)
    with (gin_pending_list_limit = 512)`,
  // A message's first token is its conversation's.
  `create index if not exists "messageIndexByChat" on "messageIndex" ((tokens[1]), place)`,
  ...trigger(
    'queueNewMessage',
    `after insert on messages for each row when (new.kind <> 'activity')`,
    QUEUE,
  ),
  ...trigger(
    'reindexMessage',
    `after update of text, attachments on messages for each row
      when (new.text <> old.text or new.attachments is distinct from old.attachments)`,
    `update "messageIndex" set tokens = '{}' where id = old.id; ${QUEUE}`,
  ),
  ...trigger(
    'unindexMessage',
    'after delete on messages for each row',
    `delete from "messageIndex" where id = old.id; delete from "messagesToIndex" where id = old.id;`,
  ),
];

// GIN keeps no order, so its first page costs a look at every match. A common word is spared that,
// since the latest messages already fill the page.
const LATEST = [500, 5000];

const asText = (tokens) => `{${tokens.join(',')}}`;

// The join ends before the first row goes in. A subquery for each row would step over all those.
const insert = (db, orgId, entries) =>
  sql`insert into "messageIndex" (id, "orgId", place, tokens)
    select id, ${orgId}, greatest("from", taken) + row_number() over (partition by "from" order by n),
      tokens::integer[]
    from rows from (
      json_to_recordset(${entries}) as (id text, "from" bigint, "to" bigint, tokens text)
    ) with ordinality as entry (id, "from", "to", tokens, n)
    left join lateral (select place as taken from "messageIndex"
      where "orgId" = ${orgId} and place < "to" order by place desc limit 1) as latest on true
    on conflict (id) do update set tokens = excluded.tokens`.execute(db);

// As a hidden range: for one value the planner expects a short chat, and would sort all of a long one.
const ofChat = ({ chat, before }) =>
  sql`tokens[1] >= (select ${chat}::integer)
    and (tokens[1], place) < ((select ${chat}::integer), ${before}::bigint)
    order by tokens[1] desc, place desc`;

const ofOrganization = ({ orgId, before }) =>
  sql`"orgId" = ${orgId} and place < ${before} order by place desc`;

const amongLatest = compiledOnce((db, { tokens, orgId, chat, before }, { count, limit }) =>
  db
    .selectFrom(
      sql`(select id, place, tokens, "orgId" from "messageIndex"
        where ${chat ? ofChat({ chat, before }) : ofOrganization({ orgId, before })}
        limit ${sql.lit(count)})`.as('latest'),
    )
    .select(['id', 'place'])
    .where('orgId', '=', orgId)
    .where(sql`tokens @> ${tokens}::integer[]`)
    .orderBy('place', 'desc')
    .limit(sql.lit(limit)),
);

// The subquery hides the tokens from the planner, which would leave the index for a common one.
const amongAll = compiledOnce((db, { orgId, tokens, before }, limit) =>
  db
    .selectFrom(
      sql`(select id, place, "orgId" from "messageIndex"
        where tokens @> (select ${tokens}::integer[]) offset 0)`.as('matches'),
    )
    .select(['id', 'place'])
    .where('orgId', '=', orgId)
    .where('place', '<', before)
    .orderBy('place', 'desc')
    .limit(sql.lit(limit)),
);

export const postgresMessageIndex = {
  schema,

  // It never waits for a message, so it cannot be in a deadlock with whoever changes them.
  async holding(db, orgId, messages) {
    await sql`select pg_advisory_xact_lock(hashtext('messageIndex'), hashtext(${orgId}))`.execute(
      db,
    );
    return messages.forShare().skipLocked().execute();
  },

  async add(db, orgId, entries) {
    const rows = entries.map((entry) => ({ ...entry, tokens: asText(entry.tokens) }));
    await insert(db, orgId, JSON.stringify(rows));
  },

  async find(db, { orgId, tokens, chat, before, limit }) {
    const values = { orgId, tokens: asText(tokens), before };
    for (const count of LATEST) {
      const latest = await amongLatest(db, { ...values, chat }, { count, limit });
      if (latest.length === limit) return latest;
    }
    return amongAll(db, values, limit);
  },
};
