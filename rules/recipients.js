// Reads who gets an order, and where, from the words of a customer's message.
import { phonesIn } from './phone.js';
import { fold } from './search.js';

const anyOf = (...words) => `(?:${words.join('|')})`;
const PHONE_WORDS = anyOf(
  'số điện thoại',
  'so dien thoai',
  'điện thoại',
  'sđt',
  'sdt',
  'đt',
  'dt',
  'phone number',
  'phone',
  'mobile',
  'tel',
);
const ADDRESS_WORDS = anyOf(
  'địa chỉ(?: nhận hàng| giao hàng)?',
  'dia chi',
  'đ/c',
  'đc',
  'dc',
  'address',
);
const NAME_WORDS = anyOf('họ (?:và )?tên', 'người nhận', 'tên', 'name');
const NOTE_WORDS = anyOf('ghi chú', 'ghi chu', 'lưu ý', 'note');
const FAMILY_NAMES =
  'nguyen tran le pham hoang huynh phan vu vo dang bui do ho ngo duong ly dinh truong'.split(' ');

const PHONE_LABEL = new RegExp(`(?:^|[\\s,;.(])${PHONE_WORDS}(?: là| is)?\\s*[:.-]?\\s*$`, 'iu');
// Without a colon, đc is as likely to stand for được.
const ADDRESS_HEADING = new RegExp(`(?:^|[\\s,;.])${ADDRESS_WORDS}(?: là| is)?\\s*:`, 'iu');
const ADDRESS_LABEL = new RegExp(`^${ADDRESS_WORDS}(?: là| is)?(?:\\s*[:.-]\\s*|\\s+)`, 'iu');
const NAME_FIELD = new RegExp(`(?:^|[,;.])\\s*${NAME_WORDS}\\s*:\\s*([^,;\\n]+)`, 'imu');
const NOTE_FIELD = new RegExp(`(?:^|[,;.])\\s*${NOTE_WORDS}\\s*:(.*)`, 'imu');

const PHONE_PLACE = '\ufffc';

const partsOf = (text, separator = /[\n,;]/) =>
  text
    .split(separator)
    .map((part) => part.replace(/^[\s:.,;–-]+|[\s:.,;–-]+$/g, ''))
    .filter(Boolean);

const asOneLine = (text) =>
  partsOf(text.replaceAll(PHONE_PLACE, ''))
    .map((part) => part.replace(ADDRESS_LABEL, ''))
    .join(', ');

/** `text` with a line that marks the place of each of its `phones`, and of their labels. */
const withoutPhones = (text, phones) =>
  phones.reduceRight((rest, { start, end }) => {
    const before = rest
      .slice(0, start)
      .replace(PHONE_LABEL, '')
      .replace(/\(\s*$/, '');
    return `${before}\n${PHONE_PLACE}\n${rest.slice(end).replace(/^\s*[)/]/, '')}`;
  }, text);

/** Streets are named after people, so a line without a label counts only where a name is expected. */
function isName(line, at, lines, customerName) {
  if (!/^[\p{L}\p{M}]+(?: [\p{L}\p{M}]+){0,4}$/u.test(line)) return false;
  if (fold(line) === fold(customerName)) return true;

  const [before, after = ''] = [lines[at - 1], lines[at + 1]];
  const others = lines.filter((other) => other !== line);
  if (!others.some((other) => /\d/.test(other))) return false;
  const [family, given] = fold(line).split(' ');
  const isFullName = FAMILY_NAMES.includes(family) && Boolean(given);
  if (at > 0) return isFullName && before === PHONE_PLACE && !after;
  if (after === PHONE_PLACE) return isFullName || !/(?:^| )\p{Ll}/u.test(line);
  return isFullName && /^\d/.test(after.replace(ADDRESS_LABEL, ''));
}

/** `[name, the rest of the text]` */
function takeName(text, customerName) {
  const labelled = NAME_FIELD.exec(text);
  if (labelled) return [partsOf(labelled[1])[0], text.replace(NAME_FIELD, '\n')];
  const lines = partsOf(text, '\n');
  const found = lines.findIndex((line, at) => isName(line, at, lines, customerName));
  return [lines[found], lines.filter((_, at) => at !== found).join('\n')];
}

/**
 * `{recipient, deliveryNote?}`. What is not plainly a name, a number or a note stays in the address,
 * so that no word is lost. Further numbers, and whatever comes before "Address:", join the note.
 */
export function recipientIn(typed, country, customerName = '') {
  const text = typed.normalize('NFC');
  const phones = phonesIn(text, country);
  const words = withoutPhones(text, phones);
  const [name, rest] = takeName(words.replace(NOTE_FIELD, '\n'), customerName);
  const addressAt = Math.max(0, rest.search(ADDRESS_HEADING));
  const notes = [
    asOneLine(rest.slice(0, addressAt)),
    NOTE_FIELD.exec(words)?.[1].trim(),
    ...phones.slice(1).map(({ start, end }) => text.slice(start, end)),
  ];
  return {
    recipient: { name, phoneE164: phones[0]?.phoneE164, address: asOneLine(rest.slice(addressAt)) },
    deliveryNote: notes.filter(Boolean).join('\n') || undefined,
  };
}
