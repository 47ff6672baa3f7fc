// Makes an exported web app start with no network: names its release, and writes its service worker.
import fs from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'rolldown';

const HASHED = /^(_expo|assets)\//;
const NOT_FOR_THE_PAGE = ['metadata.json', 'notifications.js'];

/** Every file in `folder` is kept, so a screen that loads on its own is there offline too. */
export async function writeRelease(folder, release) {
  const files = fs
    .readdirSync(folder, { recursive: true })
    .filter((path) => fs.statSync(join(folder, path)).isFile() && !NOT_FOR_THE_PAGE.includes(path))
    .map((path) => path.replaceAll(sep, '/'))
    .map((path) => ({ url: `/app/${path}`, revision: HASHED.test(path) ? null : release }));

  // The script would ask for the fonts only once it has run, too late for its first frame.
  const fonts = files
    .filter(({ url }) => url.endsWith('.woff2'))
    .map(({ url }) => `<link rel="preload" as="font" href="${url}" crossorigin />`);
  const page = join(folder, 'index.html');
  fs.writeFileSync(
    page,
    fs
      .readFileSync(page, 'utf8')
      .replace('%RELEASE%', release)
      .replace('</head>', `${fonts.join('')}</head>`),
  );

  await build({
    input: join(import.meta.dirname, '../mobile/serviceWorker.js'),
    transform: {
      define: {
        'process.env.NODE_ENV': '"production"',
        'self.RELEASE': JSON.stringify(release),
        'self.FILES': JSON.stringify(files),
      },
    },
    output: { file: join(folder, 'service-worker.js'), format: 'iife', minify: true },
  });
}
