import { readdirSync } from 'node:fs';

/** Imports every module of a folder, as `[fileName, module]` pairs in name order. */
export function importFolder(url) {
  const files = readdirSync(url)
    .filter((file) => file.endsWith('.js'))
    .sort();
  return Promise.all(
    files.map(async (file) => [file.slice(0, -3), await import(new URL(file, url))]),
  );
}
