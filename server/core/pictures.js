import { readFile } from 'node:fs/promises';
import { withPicture } from './decoding.js';

// The shorter side is what is limited, since it decides whether a long screenshot can be read.
const MAX_SHORTER_SIDE = 2560;
const MAX_JPEG_SIDE = 65_500;

const within = (pixels) => ({
  width: pixels,
  height: pixels,
  fit: 'inside',
  withoutEnlargement: true,
});

/** 8-bit RGB with nothing to see through: platforms refuse other colours, and paint holes black. */
async function isPlain(picture, { format, space, depth, hasAlpha, exif, xmp }) {
  if (format === 'webp' || space !== 'srgb' || depth !== 'uchar' || exif || xmp) return false;
  return !hasAlpha || (await picture.clone().stats()).isOpaque;
}

async function fit(picture, facts, { path, size, mimeType }, limit) {
  const [shorter, longer] = [facts.width, facts.height].sort((one, other) => one - other);
  let scale = Math.min(1, MAX_SHORTER_SIDE / shorter, MAX_JPEG_SIDE / longer);
  if (scale === 1 && size <= limit && (await isPlain(picture, facts)))
    return { bytes: await readFile(path), mimeType };

  for (let quality = 85; ; quality = 70) {
    const bytes = await picture
      .clone()
      .resize(within(Math.floor(longer * scale)))
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();
    if (bytes.length <= limit) return { bytes, mimeType: 'image/jpeg' };
    const isClose = quality === 85 && bytes.length < 1.5 * limit;
    if (!isClose) scale *= 0.95 * Math.sqrt(limit / bytes.length);
  }
}

/**
 * A JPEG or PNG of at most `limit` bytes, without the camera's notes, which say where it was taken.
 * It gives up sharpness before size, and no more of either than it must.
 */
export const fitPhoto = (path, file, limit) =>
  withPicture(path, (picture, facts) => fit(picture, facts, { ...file, path }, limit));
