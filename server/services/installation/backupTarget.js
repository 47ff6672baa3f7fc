import fs from 'node:fs';
import { basename, dirname, join, relative, sep } from 'node:path';
import { isArchive } from '../../core/archive.js';
import { isOwnName } from '../../core/dataFolder.js';
import { SetupError } from '../../core/errors.js';
import { inspectBackup } from './backupContents.js';

// Discarded replies and erased customers take a few messages away in the ordinary course.
const LEAST_SHARE_OF_MESSAGES = 0.9;

function isLiveData({ dataDir }, file) {
  if (!fs.existsSync(dirname(file))) return false;
  const path = join(fs.realpathSync(dirname(file)), basename(file));
  return isOwnName(relative(fs.realpathSync(dataDir), path).split(sep)[0]);
}

/** Refuses a path where a backup would destroy something that is not one. */
export function requireFitTarget(settings, file) {
  if (isLiveData(settings, file))
    throw new SetupError(`${file} is part of the live data; name another file`);
  const stat = fs.statSync(file, { throwIfNoEntry: false });
  if (stat && !stat.isDirectory() && !(stat.isFile() && isArchive(file)))
    throw new SetupError(`${file} exists and is not a backup; name another file`);
}

function lossFrom(old, fresh) {
  const gone = old.organizations.find(
    ({ id }) => !fresh.organizations.some((one) => one.id === id),
  );
  if (gone) return `the organization ${gone.code}, which this data lacks`;
  if (old.holds.size > 0) return `${old.holds.size} media files that DATA_DIR has lost`;
  if (fresh.messages < old.messages * LEAST_SHARE_OF_MESSAGES)
    return `${old.messages} messages, and this data only ${fresh.messages}`;
  return null;
}

/** Refuses to put the inspected backup `fresh` in the place of one that holds more. */
export async function requireNoLoss(file, passphrase, fresh) {
  if (!fs.existsSync(file)) return;
  const refusal = (reason) => new SetupError(`${reason}; name another file, or add --replace`);
  const old = await inspectBackup(file, passphrase, fresh.lacking).catch((error) => {
    throw refusal(`The backup to be replaced cannot be read (${error.message})`);
  });
  const loss = lossFrom(old, fresh);
  if (loss) throw refusal(`${file} holds ${loss}`);
}
