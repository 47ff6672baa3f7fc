// The process that previews.js starts. It is sent paths, and answers each with `{path, preview}`.
import { withPicture } from './decoding.js';

const WITHIN = { width: 640, height: 640, fit: 'inside', withoutEnlargement: true };
const BACKLOG = 6;

let waiting = 0;

// The usual effort takes twice the time for a few percent. With none, a preview takes a fifth less
// again but is larger, so that is only for catching up.
const effort = () => (waiting > BACKLOG ? 0 : 2);

const previewOf = (path) =>
  withPicture(path, async (picture, { autoOrient }) => ({
    ...autoOrient,
    thumbnail: await picture.resize(WITHIN).webp({ effort: effort() }).toBuffer(),
  }));

process.on('message', async (path) => {
  waiting += 1;
  const preview = await previewOf(path).catch(() => null);
  waiting -= 1;
  process.send({ path, preview });
});
// A stop signals the whole group, and the server still has files to finish. This ends when it does.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());
