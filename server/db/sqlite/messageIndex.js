import { sql } from 'kysely';
import { compiledOnce, writeCompiledOnce } from '../compiledOnce.js';

const QUEUE = 'insert or ignore into messagesToIndex (id, orgId) values (new.id, new.orgId);';
const UNINDEX = `delete from messageIndex
  where rowid = (select place from messagePlaces where id = old.id);`;

const schema = [
  'create table if not exists messagesToIndex (id text primary key, orgId text not null) without rowid',
  'create table if not exists messagePlaces (place integer primary key, id text not null unique)',
  `create virtual table if not exists messageIndex using fts5 (tokens, content = '',
    contentless_delete = 1, detail = none, tokenize = ascii)`,
  `create trigger queueNewMessage after insert on messages
    when new.kind <> 'activity' begin ${QUEUE} end`,
  `create trigger reindexMessage after update of text, attachments on messages
    when new.text <> old.text or new.attachments is not old.attachments
    begin ${UNINDEX} ${QUEUE} end`,
  `create trigger unindexMessage after delete on messages begin ${UNINDEX}
    delete from messagePlaces where id = old.id;
    delete from messagesToIndex where id = old.id; end`,
];

const asText = (tokens) => tokens.map((token) => (token >>> 0).toString(36)).join(' ');

const place = writeCompiledOnce((db, { id, from, to }) =>
  db
    .insertInto('messagePlaces')
    .orIgnore()
    .values({
      id,
      place: sql`(select 1 + max(${from}, coalesce(max(place), 0)) from messagePlaces where place < ${to})`,
    }),
);

const candidates = compiledOnce((db, { tokens, before }, limit) =>
  db
    .selectFrom(
      sql`(select rowid as found from messageIndex
        where messageIndex match ${tokens} and rowid < cast(${before} as integer)
        order by rowid desc limit ${sql.lit(limit)})`.as('matches'),
    )
    .crossJoin('messagePlaces')
    .whereRef('place', '=', 'found')
    .select(['id', 'place'])
    .orderBy('found', 'desc'),
);

export const sqliteMessageIndex = {
  schema,

  holding: (_db, _orgId, messages) => messages.execute(),

  async add(db, _orgId, entries) {
    for (const { id, from, to } of entries) await place(db, { id, from, to });
    const rows = JSON.stringify(entries.map(({ id, tokens }) => [id, asText(tokens)]));
    // FTS5 writes a segment whenever a rowid is lower than the last, so they go in order.
    await sql`insert or replace into messageIndex (rowid, tokens)
      select place, value ->> 1 from json_each(${rows}) as entry
      cross join messagePlaces on messagePlaces.id = value ->> 0 order by place`.execute(db);
  },

  find: (db, { tokens, before, limit }) =>
    candidates(db, { tokens: asText(tokens), before }, limit),
};
