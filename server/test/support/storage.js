import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { databaseFile } from '../../core/dataFolder.js';
import { createLog } from '../../core/log.js';
import { readSettings } from '../../core/settings.js';
import { openDatabase } from '../../db/database.js';

async function onCluster(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty installation's environment: on PostgreSQL when TEST_POSTGRES_URL names a cluster. */
export async function emptyStorage(cluster = process.env.TEST_POSTGRES_URL, like = 'template1') {
  const folder = await mkdtemp(join(tmpdir(), 'team-inbox-'));
  const env = {
    DATA_DIR: join(folder, 'data'),
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  const name = `shop_${randomBytes(6).toString('hex')}`;
  if (cluster) {
    await onCluster(cluster, `create database ${name} template ${like}`);
    env.DATABASE_URL = new URL(name, cluster).href;
    env.SECRET_KEY = randomBytes(32).toString('hex');
  }

  return {
    folder,
    name,
    env,
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (cluster) await onCluster(cluster, `drop database ${name} with (force)`);
    },
  };
}

/** A migrated database: its `name` on a cluster, with which it goes, or else its `bytes`. */
async function makeTemplate(cluster) {
  const { folder, name, env } = await emptyStorage(cluster);
  await mkdir(env.DATA_DIR);
  await (await openDatabase(readSettings(env), createLog(env.LOG_LEVEL))).close();
  const bytes = cluster ? null : await readFile(databaseFile(env.DATA_DIR));
  await rm(folder, { recursive: true });
  return { name, bytes };
}

const templates = {};

/** The same with its empty tables in place. They are made once and copied, which is far quicker. */
export async function migratedStorage(cluster = process.env.TEST_POSTGRES_URL ?? '') {
  const { name, bytes } = await (templates[cluster] ??= makeTemplate(cluster));
  const storage = await emptyStorage(cluster, name);
  if (bytes) {
    await mkdir(storage.env.DATA_DIR);
    await writeFile(databaseFile(storage.env.DATA_DIR), bytes);
  }
  return storage;
}
