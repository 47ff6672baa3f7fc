import { readFile } from 'node:fs/promises';

const THUMBNAIL_PIXELS = 640;
const LONGEST_SIDE = 4096;

/** Only for files whose bytes were recognised as a bitmap: sharp would also open SVG. */
async function open(path) {
  const { default: sharp } = await import('sharp');
  return sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: 120_000_000 });
}

const within = (pixels) => ({
  width: pixels,
  height: pixels,
  fit: 'inside',
  withoutEnlargement: true,
});

/** A picture's size as it is shown, and a WebP thumbnail. Rejects when it cannot be opened. */
export async function previewOf(path) {
  const picture = await open(path);
  const { autoOrient } = await picture.metadata();
  return {
    ...autoOrient,
    thumbnail: await picture.resize(within(THUMBNAIL_PIXELS)).webp().toBuffer(),
  };
}

/** A JPEG or PNG of at most `limit` bytes, without the camera's notes, which say where it was taken. */
export async function fitPhoto(path, { size, mimeType }, limit) {
  const picture = await open(path);
  const { format, width, height, depth, channels, exif, xmp } = await picture.metadata();
  const isPlain = format !== 'webp' && depth === 'uchar' && channels >= 3 && !exif && !xmp;
  if (isPlain && size <= limit && Math.max(width, height) <= LONGEST_SIDE)
    return { bytes: await readFile(path), mimeType };

  for (let pixels = 2560; ; pixels = Math.round(pixels * 0.75)) {
    const bytes = await picture
      .clone()
      .resize(within(pixels))
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
    if (bytes.length <= limit) return { bytes, mimeType: 'image/jpeg' };
  }
}
