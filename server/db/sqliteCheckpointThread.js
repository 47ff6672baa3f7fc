// Folds the write-ahead log back into the database. It never blocks a reader or a writer.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const LOOK_MS = 50;

const database = new Database(workerData.file, { fileMustExist: true });
database.pragma('synchronous = FULL');
const look = database.prepare('pragma wal_checkpoint(noop)');
const fold = database.prepare('pragma wal_checkpoint(passive)');

/** The log starts afresh only after a pass that no commit overlapped, and each pass is shorter. */
function catchUp() {
  for (let folded = -1; ;) {
    const { log, checkpointed } = look.get();
    if (log < workerData.pages || checkpointed === log || checkpointed === folded) return;
    folded = checkpointed;
    fold.get();
  }
}

const timer = setInterval(catchUp, LOOK_MS);
parentPort.once('message', () => {
  clearInterval(timer);
  database.close();
});
