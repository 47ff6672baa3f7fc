import fs from 'node:fs';
import { join } from 'node:path';
import { root, run } from './tasks.js';

/**
 * Builds the administrator's page into `folder`. It keeps the app's base address, so that the two
 * builds share Metro's cache, and the fonts and pictures under /app/.
 */
export function buildConsole(folder) {
  const exported = join(root, 'mobile/dist');
  run('npx expo export --platform web --output-dir dist', {
    folder: 'mobile',
    // A file loaded later would be looked for under /app/.
    env: { BUILD_CONSOLE: '1', EXPO_NO_BUNDLE_SPLITTING: '1' },
    stdio: ['ignore', 2, 2],
  });
  const page = fs
    .readFileSync(join(exported, 'index.html'), 'utf8')
    .replaceAll('/app/_expo/', '/console/_expo/')
    // It is not the installable app.
    .replace(/^ *<(link rel="manifest"|meta name="(release|[\w-]*web-app[\w-]*)").*\n/gm, '');
  fs.mkdirSync(folder);
  fs.writeFileSync(join(folder, 'index.html'), page);
  fs.renameSync(join(exported, '_expo'), join(folder, '_expo'));
  fs.rmSync(exported, { recursive: true });
}
