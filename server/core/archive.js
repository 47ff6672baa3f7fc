import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Decrypter, Encrypter } from 'age-encryption';
import tar from 'tar-stream';
import { SetupError } from './errors.js';

// An archive is a gzipped tar in the age format, so `age -d FILE | tar xz` opens one too.

const START = 'age-encryption.org/v1\n-> scrypt ';

// Keyboards compose accents differently, and a restore is often typed on another machine.
const composed = (passphrase) => passphrase.normalize('NFC');

function openFile(verb, file, ...opening) {
  if (fs.statSync(file, { throwIfNoEntry: false })?.isDirectory()) {
    throw new SetupError(`${file} is a folder; name a file`);
  }
  try {
    return fs.openSync(...opening);
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'no such file or folder' : error.code;
    throw new SetupError(`Cannot ${verb} ${file} (${cause})`);
  }
}

/** Whether a file starts as an archive does, whatever its passphrase. */
export function isArchive(file) {
  const start = Buffer.alloc(START.length);
  const opened = openFile('read', file, file, 'r');
  fs.readSync(opened, start);
  fs.closeSync(opened);
  return start.toString() === START;
}

/**
 * Streams what `fill(add)` adds, each `{name, size, body}`, to a draft. That becomes the file only if
 * `approve(draft, filled)` then resolves, whose result this gives.
 */
export async function writeArchive(file, passphrase, { fill, approve }) {
  const pack = tar.pack();
  const gzip = createGzip({ level: 1 });
  const encrypter = new Encrypter();
  encrypter.setPassphrase(composed(passphrase));

  async function fillPack() {
    const filled = await fill(({ name, size, body }) => pipeline(body, pack.entry({ name, size })));
    pack.finalize();
    return filled;
  }

  const draft = `${file}.${randomUUID()}.partial`;
  const output = fs.createWriteStream('', {
    fd: openFile('write', file, draft, 'wx', 0o600),
    flush: true,
  });
  function abandon(signal) {
    fs.rmSync(draft, { force: true });
    process.kill(process.pid, signal);
  }
  process.once('SIGINT', abandon).once('SIGTERM', abandon);
  try {
    const encrypted = await encrypter.encrypt(Readable.toWeb(gzip));
    const [filled] = await Promise.all([
      fillPack(),
      pipeline(pack, gzip),
      pipeline(encrypted, output),
    ]);
    const approved = await approve(draft, filled);
    fs.renameSync(draft, file);
    return approved;
  } catch (error) {
    pack.destroy(error);
    fs.rmSync(draft, { force: true });
    throw error;
  } finally {
    process.off('SIGINT', abandon).off('SIGTERM', abandon);
  }
}

/** Yields `{name, time, body}` for each entry. It ends without an error only if the whole file was sound. */
export async function* readArchive(file, passphrase) {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(composed(passphrase));
  const input = Readable.toWeb(fs.createReadStream('', { fd: openFile('read', file, file, 'r') }));
  const plain = await decrypter.decrypt(input).catch(() => {
    throw new SetupError(`The passphrase is wrong, or ${file} is not a backup`);
  });

  const damaged = () => new SetupError(`${file} is damaged or cut short`);
  const extract = tar.extract();
  const isSound = pipeline(plain, createGunzip(), extract).then(
    () => true,
    () => false,
  );

  async function* bodyOf(entry) {
    try {
      yield* entry;
    } catch {
      throw damaged();
    }
  }

  try {
    for await (const entry of extract)
      yield { name: entry.header.name, time: entry.header.mtime, body: bodyOf(entry) };
  } catch {
    throw damaged();
  }
  if (!(await isSound)) throw damaged();
}
