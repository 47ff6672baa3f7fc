import pg from 'pg';

const SILENT_MS = 5000;
const ASKING_MS = 3000;

// A backend that is running a statement or waiting for a lock will answer. Any other is waiting for
// us, so the way between is cut, and it is ended to free what it holds.
const END_UNLESS_WORKING = `
  select case when state = 'active' and wait_event_type is distinct from 'Client' then true
    else pg_terminate_backend(pid) is null end as "isWorking"
  from pg_stat_activity where pid = $1 and datname = current_database()`;

async function isStillWorking(config, pid) {
  const limits = { connectionTimeoutMillis: ASKING_MS, query_timeout: ASKING_MS };
  const other = new pg.Client({ ...config, ...limits }).on('error', () => {});
  try {
    await other.connect();
    return (await other.query(END_UNLESS_WORKING, [pid])).rows[0]?.isWorking;
  } catch {
    return false;
  } finally {
    other.end();
  }
}

/**
 * Drops a connected client that stops answering, which fails its statements and makes the pool open
 * another. A fixed limit on statements would also end a long migration or report, so PostgreSQL is
 * asked, over another connection, what became of this one.
 */
export async function dropWhenSilent(client, config, log) {
  const { stream } = client.connection;
  let pid = null;

  stream.setTimeout(SILENT_MS).on('timeout', async () => {
    if (!client.isAwaitingAnswer) return;
    const { bytesRead } = stream;
    const isWorking = await isStillWorking(config, pid);
    if (stream.destroyed) return;
    if (isWorking || stream.bytesRead > bytesRead) return stream.setTimeout(SILENT_MS);
    log.error({ pid }, 'a database connection went silent and was dropped');
    stream.destroy(new Error('The database did not answer in time'));
  });
  client.on('drain', () => (client.isAwaitingAnswer = false));
  // Behind a pooler, the id that a client is given at the start is not the backend's.
  [{ pid }] = (await client.query('select pg_backend_pid() as pid')).rows;
}
