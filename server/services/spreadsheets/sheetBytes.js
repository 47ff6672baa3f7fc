import { stringify } from 'csv-stringify/sync';

const cellOf = (value, { isNumber }) => {
  if (value === null || value === undefined || value === '') return null;
  // With the text format, a cell stays text even after somebody edits it.
  return isNumber
    ? { type: Number, value: Number(value) }
    : { type: String, value: String(value), format: '@', wrap: String(value).includes('\n') };
};

const writers = {
  // Excel needs the mark to read UTF-8. Text that it would run gets an apostrophe before it.
  csv: (columns, rows) =>
    Buffer.from(
      stringify([columns.map(({ title }) => title), ...rows], {
        bom: true,
        record_delimiter: 'windows',
        quoted_match: /[\n\r;\t]/,
        escape_formulas: true,
      }),
    ),
  // Loading this library takes longer than writing most files.
  xlsx: async (columns, rows) =>
    (await import('write-excel-file/node'))
      .default(
        [
          columns.map(({ title }) => ({ value: title, fontWeight: 'bold' })),
          ...rows.map((row) => row.map((value, at) => cellOf(value, columns[at]))),
        ],
        { columns: columns.map(({ width = 16 }) => ({ width })), stickyRowsCount: 1 },
      )
      .toBuffer(),
};

/** The bytes of a file that Excel opens as written. */
export const sheetBytes = ({ format, columns, rows }) => writers[format](columns, rows);
