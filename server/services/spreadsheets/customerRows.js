import { stripVTControlCharacters } from 'node:util';
import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { contactSources, customerNotes } from '../../../rules/customers.js';
import { errorText } from '../../../rules/errors/index.js';
import { address, personName } from '../../../rules/fields.js';
import { searchableText } from '../../../rules/search.js';
import { MAX_IMPORT_ROWS } from '../../../rules/spreadsheets.js';
import { firstCodePoints } from '../../../rules/text.js';
import { invalid } from '../../core/errors.js';
import { ADDRESS_PARTS, findHeader, NAME_PARTS } from './customerColumns.js';
import { readPhones } from './phoneCells.js';
import { readSheets } from './readSheets.js';

const SOURCES = new Set([...channelKinds, ...contactSources]);
const EXCEL_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|NULL!|DIV\/0!|NUM!)$/;
const NOTHING = /^(-+|n\/a|null)$/i;
// What saving in an encoding without the letter leaves: Nguy?n.
const LOST_LETTER = /\uFFFD|\?\p{L}|\?\?/u;

const details = z.object({ name: personName, address, notes: customerNotes });

/** A cell's text, without what only keeps a spreadsheet from running it: `="090…"` or `'+84…`. */
function textOf(cell) {
  if (cell === null || cell === '') return '';
  const text = stripVTControlCharacters(String(cell))
    .replace(/(?!\s)\p{Cc}/gu, '')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[=+\-@\d＝＋－＠])/, '')
    .normalize('NFC');
  return EXCEL_ERROR.test(text) || NOTHING.test(text) ? '' : text;
}

const refusal = (code, value) => ({
  code,
  message: errorText(code, { value }),
  value: value ?? null,
});

function readRow(cells, columns, country) {
  const all = (field) => cells.filter((cell, at) => cell && columns[at]?.field === field);
  const one = (field) => all(field)[0];
  const joined = (fields, between) => [...new Set(fields.map(one).filter(Boolean))].join(between);

  const { problem, value, phoneE164, isDoubtful, others = [] } = readPhones(all('phone'), country);
  const name = (one('name') ?? NAME_PARTS.map(one).filter(Boolean).join(' ')).replace(/\s+/g, ' ');
  const { data, error } = details.safeParse({
    name,
    address: one('fullAddress') ?? joined(ADDRESS_PARTS, ', '),
    notes: [...all('notes'), ...others].join('\n'),
  });
  const shown = (text) => text && firstCodePoints(text, 40);
  const refused =
    (problem && refusal(problem, shown(value))) ||
    (error && refusal(error.issues[0].message)) ||
    (LOST_LETTER.test(name) && refusal('row_letters_lost', shown(name)));
  return {
    id: one('id'),
    phoneE164,
    ...(refused ? { refused } : data),
    // Worked out here, where no transaction is open.
    ...(!refused && { searchText: searchableText({ name: data.name, phoneE164 }, country) }),
    ...(SOURCES.has(one('source')) && { source: one('source') }),
    ...(isDoubtful && { doubt: refusal('row_phone_doubtful', shown(value)) }),
  };
}

/**
 * The `columns` of a file of customers, and an iterator of its `rows`: each has its `row` number with a
 * customer's fields, or with why it is `refused`.
 */
export async function readCustomerRows({ bytes, country }) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const sheets = (await readSheets(file)).map((each) => ({
    ...each,
    header: findHeader(each.top),
  }));
  const sheet = sheets.find(({ header }) => header);
  if (!sheet) throw invalid('sheet_without_header');

  const { at: headerAt, columns } = sheet.header;
  const table = sheet.rows();
  const filled = table.filter((cells) => cells.some(Boolean)).length;
  if (filled - 1 > MAX_IMPORT_ROWS) throw invalid('sheet_too_long', { limit: MAX_IMPORT_ROWS });

  function* rows() {
    for (let at = headerAt + 1; at < table.length; at += 1) {
      const cells = table[at].map(textOf);
      // Let go as it is read, so that a large file is not held twice.
      table[at] = null;
      const isHeaderAgain = columns.every(({ header }, place) => header === (cells[place] ?? ''));
      if (isHeaderAgain || !cells.some(Boolean)) continue;

      // A separator in an unquoted cell has moved the cells after it.
      const isShifted = sheet.isText && cells.slice(columns.length).some(Boolean);
      const read = isShifted
        ? { refused: refusal('row_too_wide') }
        : readRow(cells, columns, country);
      yield { row: at + 1, ...read };
    }
  }
  const found = columns.filter(({ header }) => header);
  return { columns: found.map(({ header, part }) => ({ header, field: part })), rows: rows() };
}
