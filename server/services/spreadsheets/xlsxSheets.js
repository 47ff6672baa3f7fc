import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { invalid } from '../../core/errors.js';

const MAX_UNZIPPED = 150 * 2 ** 20;

export async function xlsxSheets(bytes, topRows) {
  let size = 0;
  try {
    unzipSync(bytes, { filter: ({ originalSize }) => void (size += originalSize) });
    if (size <= MAX_UNZIPPED) {
      const sheets = await readExcelFile(bytes);
      return sheets.map(({ data }) => ({ top: data.slice(0, topRows), rows: () => data }));
    }
  } catch {
    throw invalid('sheet_unreadable');
  }
  throw invalid('sheet_too_complex');
}
