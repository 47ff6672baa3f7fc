import { isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { invalid } from '../../core/errors.js';

const SEPARATORS = [',', ';', '\t', '|'];

// Vietnamese Windows writes most tones as marks of their own, which only ever follow a vowel.
// On a short file that tells it from its neighbours, where letter frequencies do not.
function isVietnameseWindows(bytes) {
  const text = iconv.decode(bytes, 'windows-1258');
  return /\p{M}/u.test(text) && !/[^aăâeêioôơuưy]\p{M}/iu.test(text);
}

function encodingOf(bytes) {
  // Its digits and separators each have a zero byte. The decoder finds the byte order.
  const start = bytes.subarray(0, 2000);
  if (start.filter((byte) => byte === 0).length > start.length / 10) return 'utf-16';
  if (isUtf8(bytes)) return 'utf-8';
  const sample = bytes.subarray(0, 200_000);
  if (isVietnameseWindows(sample)) return 'windows-1258';
  const detected = detect(sample);
  const isWestern =
    !iconv.encodingExists(detected) || /^(ISO-8859-|windows-125[0247])/.test(detected);
  return isWestern ? 'windows-1252' : detected;
}

function csvRows(text, delimiter, more) {
  const loosely = { relax_column_count: true, relax_quotes: true };
  return parse(text, { delimiter, record_delimiter: ['\r\n', '\n', '\r'], ...loosely, ...more });
}

export function csvSheets(bytes, topRows) {
  // Excel obeys a first line such as `sep=;` and does not show it.
  const text = iconv.decode(bytes, encodingOf(bytes)).replace(/^"?sep=.?"?[,;\t|]*\r?\n/i, '');
  return SEPARATORS.map((separator) => ({
    top: csvRows(text, separator, { to: topRows, skip_records_with_error: true }),
    isText: true,
    rows() {
      try {
        return csvRows(text, separator);
      } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw invalid('sheet_quote_open', { row: error.records + 1 });
      }
    },
  }));
}
