import { sql } from 'kysely';
import { firstCompiledOnce } from '../compiledOnce.js';
import { piecesOfText, SEARCHED, searchIndexOver, tooManyIn } from '../searchIndex.js';

// FTS5 gives its matches in rowid order. So that this is roughly the alphabet's, a rowid is the
// first letters of the search text, its section, and then a serial number within that section.
const SECTION_LETTERS = 3;
const ALPHABET = 2 ** 13;
const SERIAL_BITS = 24;
const FIRST_BY_NAME = 50;

function sectionOf(text) {
  // A letter is at most two units, and an import asks this of thousands of long texts.
  const codes = Array.from(text.slice(0, 2 * SECTION_LETTERS), (letter) => letter.codePointAt(0));
  const beyond = codes.findIndex((code) => code >= ALPHABET - 1);
  if (beyond !== -1) codes.splice(beyond, Infinity, ALPHABET - 1);
  let section = 0;
  for (let at = 0; at < SECTION_LETTERS; at += 1) section = section * ALPHABET + (codes[at] ?? 0);
  return section;
}

/** The least text in a section. */
function startOf(section) {
  const codes = Array.from(
    { length: SECTION_LETTERS },
    (_, at) => Math.floor(section / ALPHABET ** (SECTION_LETTERS - 1 - at)) % ALPHABET,
  );
  return String.fromCodePoint(...codes.slice(0, codes.findLastIndex(Boolean) + 1));
}

const hexOf = (text) => Buffer.from(text).toString('hex');

// A buffer for each letter would be the slowest part of indexing.
const ASCII_HEX = Array.from({ length: 128 }, (_, code) => hexOf([code]));
const hexOfLetter = (letter) => ASCII_HEX[letter.charCodeAt(0)] ?? hexOf(letter);

// Hex keeps FTS5 from reading anything into a piece, and the prefix gives each organization its own.
function tokensOfHex(orgId, hexPieces) {
  const prefix = orgId.slice(-6);
  return prefix + hexPieces.join(` ${prefix}`);
}

const asTokens = (orgId, pieces) => tokensOfHex(orgId, [...new Set(pieces)].map(hexOf));

const SECTION_START = `(search_section(new.searchText) << ${SERIAL_BITS})`;

const indexAll = (table, { index, keys }) => `insert into ${index} (rowid, pieces)
  select place, search_pieces(orgId, searchText)
  from ${keys} cross join ${table} using (id) order by place`;

function schemaOf(table, { index, keys, noun }) {
  const placeOf = (row) => `(select place from ${keys} where id = ${row}.id)`;
  const add = `insert into ${keys} (place, id)
      select 1 + max(${SECTION_START}, coalesce(max(place), 0)), new.id
      from ${keys} where place < ${SECTION_START} + (1 << ${SERIAL_BITS});
    insert into ${index} (rowid, pieces)
      values (${placeOf('new')}, search_pieces(new.orgId, new.searchText));`;
  const remove = `delete from ${index} where rowid = ${placeOf('old')};
    delete from ${keys} where id = old.id;`;

  return [
    `create table if not exists ${keys} (place integer primary key, id text not null unique)`,
    `create virtual table if not exists ${index} using fts5 (pieces, content = '',
      contentless_delete = 1, detail = none, tokenize = ascii)`,
    `insert into ${keys} (place, id) select (search_section(searchText) << ${SERIAL_BITS})
      + row_number() over (partition by search_section(searchText)), id from ${table}`,
    indexAll(table, { index, keys }),
    `create trigger indexNew${noun} after insert on ${table} begin ${add} end`,
    `create trigger unindex${noun} after delete on ${table} begin ${remove} end`,
    `create trigger reindex${noun} after update of searchText on ${table}
      when new.searchText <> old.searchText begin ${remove} ${add} end`,
  ];
}

const gathered = (db, matches) =>
  db
    .selectFrom(matches.as('matches'))
    .select([sql`json_group_array(place)`.as('candidates'), sql`count(*)`.as('count')]);

const upToTooMany = firstCompiledOnce((db, { orgId, tokens }, table) => {
  const index = sql.raw(SEARCHED[table].index);
  return gathered(
    db,
    sql`(select rowid as place from ${index} where ${index} match ${tokens} limit ${tooManyIn(orgId)})`,
  ).select(tooManyIn(orgId).as('tooMany'));
});

const firstFrom = firstCompiledOnce((db, { tokens, section }) => {
  const bits = sql.lit(SERIAL_BITS);
  return gathered(
    db,
    sql`(select rowid as place from searchIndex
      where searchIndex match ${tokens} and rowid >= ${section} << ${bits}
      order by rowid limit ${sql.lit(FIRST_BY_NAME)})`,
  ).select(sql`max(place) >> ${bits}`.as('lastSection'));
});

export function sqliteSearchIndex(database) {
  const pure = { deterministic: true };
  database.function('search_pieces', pure, (orgId, text) =>
    tokensOfHex(orgId, piecesOfText(text, hexOfLetter)),
  );
  database.function('search_section', pure, sectionOf);

  return searchIndexOver({
    schemaOf,
    refill: [
      `insert into searchIndex (searchIndex) values ('delete-all')`,
      indexAll('customers', SEARCHED.customers),
    ],
    upToTooMany: (db, orgId, pieces, table) =>
      upToTooMany(db, { orgId, tokens: asTokens(orgId, pieces) }, table),
    async firstByName(db, orgId, pieces, after) {
      const values = { tokens: asTokens(orgId, pieces), section: sectionOf(after) };
      const { candidates, count, lastSection } = await firstFrom(db, values);
      return { candidates, restFrom: count === FIRST_BY_NAME ? startOf(lastSection) : null };
    },
  });
}
