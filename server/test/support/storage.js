import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function onCluster(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty installation's environment: on PostgreSQL when TEST_POSTGRES_URL names a cluster. */
export async function emptyStorage(cluster = process.env.TEST_POSTGRES_URL) {
  const folder = await mkdtemp(join(tmpdir(), 'team-inbox-'));
  const env = {
    DATA_DIR: join(folder, 'data'),
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  const name = `shop_${randomBytes(6).toString('hex')}`;
  if (cluster) {
    await onCluster(cluster, `create database ${name}`);
    env.DATABASE_URL = new URL(name, cluster).href;
    env.SECRET_KEY = randomBytes(32).toString('hex');
  }

  return {
    folder,
    env,
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (cluster) await onCluster(cluster, `drop database ${name} with (force)`);
    },
  };
}
