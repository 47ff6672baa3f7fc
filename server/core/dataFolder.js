import fs from 'node:fs';
import { join } from 'node:path';
import { SetupError } from './errors.js';

export function prepareDataFolder(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.accessSync(dataDir, fs.constants.W_OK);
  } catch (error) {
    throw new SetupError(`Cannot write to the data folder ${dataDir} (${error.code})`);
  }
}

export const keyFile = (dataDir) => join(dataDir, 'secret.key');

export const readKey = (dataDir) =>
  fs.existsSync(keyFile(dataDir)) ? fs.readFileSync(keyFile(dataDir), 'utf8').trim() : null;

export function writeKey(dataDir, key) {
  const draft = `${keyFile(dataDir)}.new`;
  fs.writeFileSync(draft, key, { mode: 0o600, flush: true });
  fs.renameSync(draft, keyFile(dataDir));
}
