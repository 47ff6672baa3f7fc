import { sql } from 'kysely';

// The index holds every piece of one to three letters of each customer's search text, without its
// spaces. A customer with the pieces that are looked up is a candidate; the caller still checks for
// the terms.
export const LONGEST = 3;

/** Orders have one too, of their recipients. These name each index, its keys and its triggers. */
export const SEARCHED = {
  customers: { index: 'searchIndex', keys: 'searchKeys', noun: 'Customer' },
  orders: { index: 'orderSearchIndex', keys: 'orderSearchKeys', noun: 'Order' },
};

function piecesOf(word, length) {
  const letters = [...word];
  const count = Math.max(1, letters.length - length + 1);
  return Array.from({ length: count }, (_, at) => letters.slice(at, at + length).join(''));
}

/** A text's pieces, each once, with every letter as `spell` writes it. */
export function piecesOfText(text, spell) {
  const letters = Array.from(text.replaceAll(' ', ''), spell);
  // Plain loops: this runs for every customer who is added, and an import adds thousands.
  const pieces = new Set(letters.length > 0 ? [] : ['']);
  for (let at = 0; at < letters.length; at += 1) {
    const end = Math.min(at + LONGEST, letters.length);
    for (let next = at, piece = ''; next < end; next += 1) pieces.add((piece += letters[next]));
  }
  return [...pieces];
}

const everyPiece = (terms) => terms.flatMap((term) => piecesOf(term, LONGEST));
const firstPieces = (terms) => terms.map((term) => piecesOf(term, LONGEST)[0]);

/**
 * The number of candidates from which reading down a list fills a page sooner than sorting them.
 * Sorting slows with their number and reading with their rarity, so the two meet at a square root.
 */
export const tooManyIn = (orgId) =>
  sql`(select cast(sqrt(3 * "customerCount") as integer) + 20 from organizations where id = ${orgId})`;

async function runAll(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

const indexOf = (table, { schemaOf, upToTooMany }) => ({
  create: (db) => runAll(db, schemaOf(table, SEARCHED[table])),

  /** Gives `{candidates, count}`, or null when they are too many to sort. */
  async few(db, orgId, terms) {
    // Each piece costs a walk through all who have it, and one of each word mostly leaves few.
    for (const choose of terms.length > 1 ? [firstPieces, everyPiece] : [everyPiece]) {
      const found = await upToTooMany(db, orgId, choose(terms), table);
      if (found.count < found.tooMany) return found;
    }
    return null;
  },
});

/** The search indexes over one database's queries. `candidates` are a text that `idsOf` reads. */
export const searchIndexOver = ({ refill, firstByName, ...queries }) => ({
  ...indexOf('customers', queries),
  ofOrders: indexOf('orders', queries),

  /** Works every customer's pieces out again, after a change to how they are made. */
  rebuild: (db) => runAll(db, refill),

  /**
   * Gives `{candidates, restFrom}`: all whose search text is from `after` up to `restFrom`.
   * `candidates` may be left out when there are none, and `restFrom` is null when there are no more.
   */
  firstByName: (db, orgId, terms, after) => firstByName(db, orgId, everyPiece(terms), after),
});
