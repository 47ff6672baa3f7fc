import fs from 'node:fs';
import { join } from 'node:path';
import { SetupError } from './errors.js';

const OTHERS = 0o077;

/** Whether something directly in the data folder is the server's own. */
export const isOwnName = (name) =>
  /^(team-inbox\.sqlite.*|secret\.key.*|media|incoming)$/.test(name);

export const databaseFile = (dataDir) => join(dataDir, 'team-inbox.sqlite');

/** A folder is closed after what is in it, so one that is closed need not be walked again. */
function makePrivate(path, namesIn = fs.readdirSync) {
  try {
    const stat = fs.statSync(path);
    if ((stat.mode & OTHERS) === 0) return;
    if (stat.isDirectory()) for (const name of namesIn(path)) makePrivate(join(path, name));
    fs.chmodSync(path, stat.mode & 0o700);
  } catch (error) {
    // It has just been removed, belongs to another user, or is on a share that has no modes.
    if (!['ENOENT', 'EPERM', 'EACCES', 'ENOTSUP'].includes(error.code)) throw error;
  }
}

/** Makes the folder if need be, and keeps what is stored in it from the machine's other users. */
export function prepareDataFolder(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.accessSync(dataDir, fs.constants.W_OK);
  } catch (error) {
    throw new SetupError(`Cannot write to the data folder ${dataDir} (${error.code})`);
  }
  if (process.platform === 'win32') return;

  const names = fs.readdirSync(dataDir).filter((name) => name !== 'lost+found');
  for (const name of names.filter(isOwnName)) makePrivate(join(dataDir, name));
  // A folder that holds other things too, such as /tmp, is not ours to close.
  if (names.every(isOwnName)) makePrivate(dataDir, () => []);
}

export const keyFile = (dataDir) => join(dataDir, 'secret.key');

export const readKey = (dataDir) =>
  fs.existsSync(keyFile(dataDir)) ? fs.readFileSync(keyFile(dataDir), 'utf8').trim() : null;

export function writeKey(dataDir, key) {
  const draft = `${keyFile(dataDir)}.new`;
  fs.writeFileSync(draft, key, { mode: 0o600, flush: true });
  fs.renameSync(draft, keyFile(dataDir));
}
