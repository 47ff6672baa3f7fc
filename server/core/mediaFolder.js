import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LARGEST_FILE, PHOTO_TYPES } from '../../rules/channels.js';
import { typeOfFile } from './fileTypes.js';
import { previewOf } from './previews.js';
import { randomToken } from './secrets.js';

export const BITMAPS = [...PHOTO_TYPES, 'image/gif'];
const ABANDONED_MS = 3_600_000;

export class TooLarge extends Error {}

export const mediaRoot = ({ dataDir }) => join(dataDir, 'media');

// Apart from `media`, so that a backup never meets half a file.
export const draftsOf = ({ dataDir }) => join(dataDir, 'incoming');

/** Within the root. An id ends at random, which spreads the files over 256 folders. */
export const placeOf = (id, { isThumbnail } = {}) =>
  `${id.slice(-2)}/${id}${isThumbnail ? '.thumbnail' : ''}`;

export const pathOf = (settings, id, options) => join(mediaRoot(settings), placeOf(id, options));

/** Passes a stream's chunks on, and throws once they come to more than `limit` bytes. */
export async function* capped(chunks, limit) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > limit) throw new TooLarge();
    yield chunk;
  }
}

async function examine(path, claimedType, hasPreview) {
  const { seen, mimeType } = await typeOfFile(path, claimedType);
  return {
    mimeType,
    size: (await fs.stat(path)).size,
    ...(hasPreview && BITMAPS.includes(seen) && (await previewOf(path).catch(() => null))),
  };
}

async function syncFolder(path) {
  // Windows cannot open a folder, and does not need to.
  if (process.platform === 'win32') return;
  const folder = await fs.open(path);
  await folder.sync().finally(() => folder.close());
}

/** Writes a stream to disk for good. Gives `{mimeType, size}`, and a picture's `{width, height}`. */
export async function saveFile(settings, id, stream, claimedType, { hasPreview = true } = {}) {
  const draft = join(draftsOf(settings), randomToken(12));
  const path = pathOf(settings, id);
  try {
    await pipeline(
      stream,
      (chunks) => capped(chunks, LARGEST_FILE),
      async (chunks) => {
        await fs.mkdir(dirname(draft), { recursive: true });
        await pipeline(chunks, createWriteStream(draft, { flush: true }));
      },
    );
    const { thumbnail, ...facts } = await examine(draft, claimedType, hasPreview);
    await fs.mkdir(dirname(path), { recursive: true });
    if (thumbnail)
      await fs.writeFile(pathOf(settings, id, { isThumbnail: true }), thumbnail, { flush: true });
    await fs.rename(draft, path);
    await syncFolder(dirname(path));
    return facts;
  } finally {
    await fs.rm(draft, { force: true });
  }
}

export async function removeFile(settings, id) {
  for (const isThumbnail of [true, false])
    await fs.rm(pathOf(settings, id, { isThumbnail }), { force: true });
}

/** Removes what a crash left half written. */
export async function removeAbandonedDrafts(settings) {
  await fs.mkdir(draftsOf(settings), { recursive: true });
  for (const name of await fs.readdir(draftsOf(settings))) {
    const path = join(draftsOf(settings), name);
    const stat = await fs.stat(path).catch(() => null);
    if (stat && Date.now() - stat.mtimeMs > ABANDONED_MS) await fs.rm(path, { force: true });
  }
}
