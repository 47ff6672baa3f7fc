// The process that previews.js starts. It is sent paths, and answers each with `{path, preview}`.
import { withPicture } from './decoding.js';

const WITHIN = { width: 640, height: 640, fit: 'inside', withoutEnlargement: true };

const previewOf = (path) =>
  withPicture(path, async (picture, { autoOrient }) => ({
    ...autoOrient,
    // The usual effort takes twice the time for a few percent.
    thumbnail: await picture.resize(WITHIN).webp({ effort: 2 }).toBuffer(),
  }));

process.on('message', async (path) =>
  process.send({ path, preview: await previewOf(path).catch(() => null) }),
);
// A stop signals the whole group, and the server still has files to finish. This ends when it does.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());
