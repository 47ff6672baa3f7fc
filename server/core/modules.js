import { readdirSync } from 'node:fs';

/**
 * Imports every module of a folder, as `[fileName, module]` pairs in name order. If one has the
 * `preferred` name, it is the only one.
 */
export function importFolder(url, preferred) {
  const files = readdirSync(url)
    .filter((file) => file.endsWith('.js'))
    .sort();
  const wanted = files.includes(`${preferred}.js`) ? [`${preferred}.js`] : files;
  return Promise.all(
    wanted.map(async (file) => [file.slice(0, -3), await import(new URL(file, url))]),
  );
}
