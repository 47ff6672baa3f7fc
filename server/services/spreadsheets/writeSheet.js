import { sheetTypes } from '../../../rules/spreadsheets.js';
import { inThread } from './inThread.js';

/**
 * A `csv` or `xlsx` file as `{name, mimeType, bytes}`. Each of `columns` is
 * `{title, valueOf(record), isNumber?, width?}`; all but numbers stay text in Excel.
 */
export async function writeSheet({ name, format, columns, records }) {
  const rows = records.map((record) => columns.map(({ valueOf }) => valueOf(record)));
  const heads = columns.map(({ title, isNumber, width }) => ({ title, isNumber, width }));
  const bytes = await inThread('write', { format, columns: heads, rows });
  return { name: `${name}.${format}`, mimeType: sheetTypes[format], bytes: Buffer.from(bytes) };
}
