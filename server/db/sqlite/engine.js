import { EventEmitter } from 'node:events';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { SetupError } from '../../core/errors.js';
import { draftsOf } from '../../core/mediaFolder.js';
import { checkpointsApart, LOG_PAGES } from './checkpoints.js';
import { emptyLog, finishScrubbing, scrub } from './compacting.js';
import { copyOf } from './copying.js';
import { fixQueryPlans } from './plans.js';
import { sqliteSearchIndex } from './searchIndex.js';
import { preparingOnce } from './statements.js';

const BUSY_MS = 10_000;

// Two processes turning a new file to WAL at once get SQLITE_BUSY without the busy timeout.
async function useWal(database) {
  for (const deadline = Date.now() + BUSY_MS; ; await sleep(20)) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() > deadline) throw error;
    }
  }
}

/** A lock on a file beside the database. The system lifts it when its process dies. */
function lockBeside(file) {
  const lock = new Database(`${file}.lock`, { timeout: 0 });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      `A Team Inbox server is already running on ${dirname(file)}; stop it first`,
    );
  }
}

function isServed(file) {
  try {
    lockBeside(file).close();
    return false;
  } catch {
    return true;
  }
}

async function* batchesOf(db, table, size) {
  let batch = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

export async function openSqlite(file, log) {
  const database = new Database(file, { timeout: BUSY_MS });
  await useWal(database);
  // A reopened WAL database comes up as NORMAL, which can lose commits in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Savepoints journal to memory.
  database.pragma('temp_store = MEMORY');
  database.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  // Else the log stays for good as large as a long read once let it grow.
  database.pragma(`journal_size_limit = ${2 * LOG_PAGES * 4096}`);
  // A deleted row is overwritten, and not just marked as free.
  database.pragma('secure_delete = ON');
  const emitter = new EventEmitter();
  let lock = null;
  let checkpoints = null;
  // Only one at a time can fold the log.
  const alone = (work) => async () => {
    await checkpoints?.finished();
    return work();
  };

  return {
    dialect: new SqliteDialect({ database: preparingOnce(database) }),
    types: { key: 'text', integer: 'integer' },
    // One writer at a time holds the whole file, so every lock is the same lock.
    laneOf: () => 'file',
    begin: () => 'begin immediate',
    // Nothing else in the process runs during a commit.
    commitMs: 20,
    signals: {
      publish: (...signal) => emitter.emit(...signal),
      subscribe: (topic, listener) => emitter.on(topic, listener),
    },
    searchIndex: sqliteSearchIndex(database),
    afterMigrating: fixQueryPlans,
    beginSnapshot: 'begin',
    copy: () => !database.memory && copyOf(database, draftsOf({ dataDir: dirname(file) })),
    batchesOf,
    claim() {
      if (database.memory) return;
      lock = lockBeside(file);
      finishScrubbing(database, log);
      checkpoints = checkpointsApart(database, log);
    },
    afterCommit: () => checkpoints?.afterCommit(),
    scrub: alone(() => database.memory || scrub(database, { isServed: isServed(file) }, log)),
    finishScrubbing: alone(() => finishScrubbing(database, log)),
    emptyLog: alone(() => emptyLog(database)),
    async close() {
      await checkpoints?.stop();
      lock?.close();
    },
  };
}
