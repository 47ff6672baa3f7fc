import { stat } from 'node:fs/promises';
import pLimit from 'p-limit';
import { MB } from '../../rules/channels.js';

const MAX_PIXELS = 120_000_000;
// A JPEG's own limit. A PNG of 3,000,000 × 10 pixels would take 3 GB.
const MAX_SIDE = 65_535;
const MAX_BYTES = 120 * MB;
const SMALL_BYTES = 16 * MB;
const MAX_SECONDS = 30;
// About as many rows as resizing keeps of a picture that is read from top to bottom.
const ROWS_KEPT = 1250;

// Node has four threads for pictures, files and passwords together, so one is left to the others.
const anyPicture = pLimit(3);
const largePicture = pLimit(1);

/** The memory that decoding takes. Some kinds are held whole, however small the result is to be. */
function bytesToDecode({ format, width, height, channels, depth, isProgressive }, fileBytes) {
  // A JPEG in several scans keeps two bytes for each sample; any other shrinks as it is read.
  if (format === 'jpeg') return width * channels * (isProgressive ? height * 2 : ROWS_KEPT / 4);
  if (format !== 'png') return width * height * 8 + fileBytes;
  const rows = ROWS_KEPT + (isProgressive ? height : 0);
  return width * rows * channels * (depth === 'uchar' ? 1 : 2);
}

/**
 * Runs `use(picture, metadata)` on a file or buffer once there is memory for it, and rejects for a
 * picture that would take too much. Only for bytes recognised as a bitmap: sharp would also open SVG.
 */
export async function withPicture(input, use) {
  const { default: sharp } = await import('sharp');
  // Its cache would keep each decoder, with all the memory that it took.
  sharp.cache(false);
  // Each of a picture's threads keeps rows of its own.
  sharp.concurrency(1);
  const picture = sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS });
  picture.timeout({ seconds: MAX_SECONDS });

  const fileBytes = Buffer.isBuffer(input) ? input.length : (await stat(input)).size;
  const inTurn = (bytes, work) =>
    bytes > SMALL_BYTES ? largePicture(() => anyPicture(work)) : anyPicture(work);
  const metadata = await inTurn(fileBytes, () => picture.metadata());
  const bytes = bytesToDecode(metadata, fileBytes);
  if (bytes > MAX_BYTES || Math.max(metadata.width, metadata.height) > MAX_SIDE)
    throw new Error('the picture is too large to open');
  return inTurn(bytes, () => use(picture, metadata));
}
