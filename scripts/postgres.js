import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or null. Debian keeps them off the PATH. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const path = [...versions.map((version) => join(DEBIAN, version, 'bin')), process.env.PATH].join(
    delimiter,
  );
  const initdb = which.sync('initdb', { path, nothrow: true });
  return initdb && dirname(fs.realpathSync(initdb));
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway cluster on loopback. It syncs to disk only when `durable`. */
export async function startPostgres({ durable = false } = {}) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'team-inbox-postgres-'));
  const user = owner();
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const run = (program, ...args) =>
    promisify(execFile)(join(findPostgres(), program), ['-D', data, ...args], {
      ...user,
      cwd: folder,
    });

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  // Chosen last, since another process may take it until it is used.
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300 ${durable ? '' : '-F'}`;
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const crash = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash().finally(() => fs.rmSync(folder, { recursive: true, force: true }));
    },
  };
}
