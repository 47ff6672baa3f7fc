// Builds the web app into web/, unless it is already built from these sources.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildConsole } from './build-console.js';
import { exportWeb } from './export-web.js';
import { root } from './tasks.js';
import { writeRelease } from './web-release.js';

const FOLDERS = ['rules', 'mobile/src', 'mobile/console', 'mobile/assets', 'mobile/public'];
const FILES = [
  'package-lock.json',
  'mobile/App.js',
  'mobile/index.js',
  'mobile/app.config.js',
  'mobile/babel.config.js',
  'mobile/metro.config.js',
  'mobile/serviceWorker.js',
  'scripts/build-console.js',
  'scripts/export-web.js',
  'scripts/web-release.js',
];

const filesUnder = (folder) =>
  fs
    .readdirSync(join(root, folder), { recursive: true })
    .map((path) => join(folder, path))
    .filter((path) => fs.statSync(join(root, path)).isFile())
    .sort();

const read = (path) => fs.readFileSync(join(root, path));

function fingerprint() {
  const hash = createHash('sha256');
  for (const path of [...FILES, ...FOLDERS.flatMap(filesUnder)])
    hash.update(path).update(read(path));
  return hash.digest('hex');
}

function compress(path) {
  const bytes = read(path);
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  fs.writeFileSync(join(root, `${path}.br`), brotliCompressSync(bytes, quality));
  fs.writeFileSync(join(root, `${path}.gz`), gzipSync(bytes));
}

const stamp = 'web/.sources';
const sources = fingerprint();
if (!fs.existsSync(join(root, stamp)) || String(read(stamp)) !== sources) {
  console.error('Building the web app. The first time takes a minute or two.');
  exportWeb();
  await writeRelease(join(root, 'mobile/dist'), sources.slice(0, 16));
  fs.rmSync(join(root, 'web'), { recursive: true, force: true });
  fs.renameSync(join(root, 'mobile/dist'), join(root, 'web'));
  buildConsole(join(root, 'web/console'));
  filesUnder('web')
    .filter((path) => path.endsWith('.js'))
    .forEach(compress);
  fs.writeFileSync(join(root, stamp), sources);
}
