import { sheetTypes } from '../../../rules/spreadsheets.js';
import { inThread } from './inThread.js';
import { sheetBytes } from './sheetBytes.js';

// A few milliseconds of work, where starting a thread takes a hundred.
const SHORT_CSV_ROWS = 1000;

/**
 * A `csv` or `xlsx` file as `{name, mimeType, bytes}`. Each of `columns` is
 * `{title, valueOf(record), isNumber?, width?}`; all but numbers stay text in Excel.
 */
export async function writeSheet({ name, format, columns, records }) {
  const rows = records.map((record) => columns.map(({ valueOf }) => valueOf(record)));
  const heads = columns.map(({ title, isNumber, width }) => ({ title, isNumber, width }));
  const sheet = { format, columns: heads, rows };
  const isQuick = format === 'csv' && rows.length <= SHORT_CSV_ROWS;
  const bytes = isQuick ? sheetBytes(sheet) : await inThread('write', sheet);
  return { name: `${name}.${format}`, mimeType: sheetTypes[format], bytes: Buffer.from(bytes) };
}
