import { sql } from 'kysely';

// The index holds every piece of one to three letters of each customer's search text. A customer
// with all of a term's pieces is a candidate; the caller still checks for the term itself.
const LONGEST = 3;

function piecesOf(word, length) {
  const letters = [...word];
  const count = Math.max(1, letters.length - length + 1);
  return Array.from({ length: count }, (_, at) => letters.slice(at, at + length).join(''));
}

const piecesOfTerms = (terms) => terms.flatMap((term) => piecesOf(term, LONGEST));

const piecesOfText = (text) =>
  text.split(' ').flatMap((word) => [1, 2, LONGEST].flatMap((length) => piecesOf(word, length)));

const run = async (db, statements) => {
  for (const statement of statements) await sql.raw(statement).execute(db);
};

// Hex keeps FTS5 from reading anything into a piece, and the prefix gives each organization its own.
const asTokens = (orgId, pieces) =>
  [...new Set(pieces)]
    .map((piece) => orgId.slice(-6) + Buffer.from(piece).toString('hex'))
    .join(' ');

const ADD = `insert into searchIndex (pieces, id)
  values (replace(new.id, '-', '') || ' ' || search_pieces(new.orgId, new.searchText), new.id);`;
const REMOVE = `delete from searchIndex where rowid in
  (select rowid from searchIndex where searchIndex match replace(old.id, '-', ''));`;

export function sqliteSearchIndex(database) {
  database.function('search_pieces', { deterministic: true }, (orgId, text) =>
    asTokens(orgId, piecesOfText(text)),
  );

  return {
    create: (db) =>
      run(db, [
        `create virtual table if not exists searchIndex using fts5 (pieces, id unindexed, content = '',
          contentless_delete = 1, contentless_unindexed = 1, detail = none, tokenize = ascii)`,
        `create trigger indexNewCustomer after insert on customers begin ${ADD} end`,
        `create trigger unindexCustomer after delete on customers begin ${REMOVE} end`,
        `create trigger reindexCustomer after update of searchText on customers
          when new.searchText <> old.searchText begin ${REMOVE} ${ADD} end`,
      ]),

    async candidates(db, orgId, terms, most) {
      const matching = sql`from searchIndex where searchIndex match ${asTokens(orgId, piecesOfTerms(terms))}`;
      const { rows } =
        await sql`select count(*) as count from (select 1 ${matching} limit ${sql.lit(most + 1)})`.execute(
          db,
        );
      return rows[0].count > most ? null : sql`(select id ${matching})`;
    },
  };
}

export const postgresSearchIndex = {
  create: (db) =>
    run(db, [
      // The cost keeps the planner from working the pieces out row by row.
      `create or replace function search_pieces(org text, words text) returns text[]
        language sql immutable parallel safe cost 100000 as $$
          select array(
            select distinct right(org, 6) || substr(word, start, size)
            from unnest(string_to_array(words, ' ')) word,
              generate_series(1, length(word)) start, generate_series(1, ${LONGEST}) size)
        $$`,
      `create index "searchIndex" on customers using gin (search_pieces("orgId", "searchText"))
        with (gin_pending_list_limit = 128)`,
    ]),

  async candidates(db, orgId, terms, most) {
    const pieces = piecesOfTerms(terms).map(
      (piece) => orgId.slice(-6) + piece.replaceAll('\0', '\ufffd'),
    );
    const { rows } = await sql`select id from customers
      where search_pieces("orgId", "searchText") @> ${pieces} limit ${sql.lit(most + 1)}`.execute(
      db,
    );
    return rows.length > most ? null : sql`(select unnest(${rows.map(({ id }) => id)}::text[]))`;
  },
};
