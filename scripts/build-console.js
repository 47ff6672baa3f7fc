import fs from 'node:fs';
import { join } from 'node:path';
import { exportWeb } from './export-web.js';
import { root } from './tasks.js';

/**
 * Builds the administrator's page into `folder`. It keeps the app's base address, so that the two
 * builds share Metro's cache, and the fonts and pictures under /app/.
 */
export function buildConsole(folder) {
  const exported = join(root, 'mobile/dist');
  // A file loaded later would be looked for under /app/.
  exportWeb({ BUILD_CONSOLE: '1', EXPO_NO_BUNDLE_SPLITTING: '1' });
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
