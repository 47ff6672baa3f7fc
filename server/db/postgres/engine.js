import { hash } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { SetupError } from '../../core/errors.js';
import { statementNames } from '../compiledOnce.js';
import { gatheringDialect } from './gathering.js';
import { postgresSearchIndex } from './searchIndex.js';
import { postgresSignals } from './signals.js';
import { dropWhenSilent } from './silence.js';
import { storable } from './storable.js';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

class Client extends pg.Client {
  query(text, values, ...rest) {
    this.isAwaitingAnswer = true;
    // Statements that are sent together leave in one system call.
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());

    if (!Array.isArray(values)) return super.query(text, values, ...rest);
    const name = statementNames.get(text);
    return super.query(name ? { text, name } : text, values.map(storable), ...rest);
  }
}

// A frozen or cut-off process must not keep an organization's lock from the others. Migrations and
// restores take as long as their data needs, and rest while files are written.
const LIMITS = `set local idle_in_transaction_session_timeout = '10s'; set local lock_timeout = '12s';`;
const beginHolding = (lock) => `begin; ${lock === 'migrations' ? '' : LIMITS}
  select pg_advisory_xact_lock(${hash('sha256', lock, 'buffer').readUIntBE(0, 6)})`;

async function* batchesOf(db, table, size) {
  await sql`declare batches cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(size)} from batches`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(db);
}

// A server, and nothing else, keeps a connection under this name to listen for signals.
const SERVER = 'team-inbox server';

async function requireNoServer(pool) {
  const { rowCount } = await pool.query(
    'select from pg_stat_activity where datname = current_database() and application_name = $1',
    [SERVER],
  );
  if (rowCount > 0)
    throw new SetupError('A Team Inbox server is already running on DATABASE_URL; stop it first');
}

async function requireUtf8(pool) {
  const [{ server_encoding: encoding }] = (await pool.query('show server_encoding')).rows;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}; create it as UTF8`);
}

export async function openPostgres(connectionString, log) {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const onConnect = (client) =>
    Promise.all([
      dropWhenSilent(client, config, log),
      // Compiling a query takes longer than any of ours runs.
      client.query('set jit = off'),
    ]);
  const pool = new pg.Pool({ ...config, Client, types, onConnect, pipeline: true });
  const dropped = (err) => log.warn({ err }, 'a database connection dropped');
  pool.on('error', dropped);
  // The pool listens only to idle clients, and an unheard error would end the process.
  pool.on('connect', (client) => client.on('error', dropped));

  await requireUtf8(pool).catch(async (error) => {
    await pool.end();
    throw new SetupError(
      `Cannot open the database in DATABASE_URL: ${error.message || error.code}`,
    );
  });
  const signals = postgresSignals({ config: { ...config, application_name: SERVER }, pool, log });

  return {
    dialect: gatheringDialect({ pool }),
    // Keys sort by code point, as they do in SQLite.
    types: { key: sql`text collate "C"`, integer: 'bigint' },
    laneOf: (lock) => lock,
    begin: beginHolding,
    commitMs: 250,
    searchIndex: postgresSearchIndex,
    beginSnapshot: 'begin isolation level repeatable read, read only',
    batchesOf,
    // Any number of servers may share it, but one would keep its old key over newly loaded data.
    claim: ({ isTarget }) => isTarget && requireNoServer(pool),
    signals,
    close: signals.close,
  };
}
