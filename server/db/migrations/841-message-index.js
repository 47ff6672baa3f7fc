import { sql } from 'kysely';
import { messageIndexOf } from '../messageIndex.js';

/** Messages that are already stored are indexed in the background, once the server is up. */
export async function up({ db }) {
  for (const statement of messageIndexOf(db).schema) await sql.raw(statement).execute(db);
}
