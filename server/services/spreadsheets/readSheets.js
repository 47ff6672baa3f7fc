import { invalid } from '../../core/errors.js';

/** A header is looked for in this many rows. */
const TOP_ROWS = 50;

const startsWith = (bytes, hex) => bytes.subarray(0, hex.length / 2).toString('hex') === hex;

/**
 * The tables that a file may hold: a workbook's sheets, or a text read with each separator. Each is
 * `{top, rows(), isText}`, with empty rows kept, so that a row's place is the one that Excel shows.
 */
export async function readSheets(bytes) {
  if (startsWith(bytes, '504b0304'))
    return (await import('./xlsxSheets.js')).xlsxSheets(bytes, TOP_ROWS);
  if (startsWith(bytes, 'd0cf11e0')) throw invalid('sheet_old_or_locked');
  return (await import('./csvSheets.js')).csvSheets(bytes, TOP_ROWS);
}
