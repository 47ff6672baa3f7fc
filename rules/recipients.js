// Reads who gets an order, and where, from the words of a customer's message.
import { phonesIn } from './phone.js';
import { nameAmong } from './recipientNames.js';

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
const ADDRESS_WORDS = anyOf('địa chỉ', 'dia chi', 'đ/c', 'đc', 'dc', 'address');
const NAME_WORDS = anyOf(
  'họ (?:và )?tên',
  'ho (?:va )?ten',
  'tên',
  'ten',
  'người nhận',
  'nguoi nhan',
  'name',
);
const NOTE_WORDS = anyOf('ghi chú', 'ghi chu', 'lưu ý', 'note');
// What may follow any of those, as in "Địa chỉ nhận hàng là".
const TAIL = `(?: ${anyOf('người nhận', 'nguoi nhan', '(?:nhận|nhan|giao)(?: hàng| hang)?', 'liên hệ')})?(?: là| is)?`;

const PHONE_LABEL = new RegExp(`(?:^|[\\s,;.(])${PHONE_WORDS}${TAIL}\\s*[:.-]?\\s*$`, 'iu');
const HEADING = new RegExp(
  `(?<=^|[\\s,;.•*+-])(?:(?<name>${NAME_WORDS})|(?<address>${ADDRESS_WORDS})|${NOTE_WORDS})${TAIL} ?:`,
  'giu',
);
// Without a colon these count only at the start, since đc is as likely to stand for được.
const ADDRESS_LABEL = new RegExp(`^${ADDRESS_WORDS}${TAIL}(?:\\s*[.-]\\s*|\\s+)`, 'iu');
const NAME_LABEL = new RegExp(`^${NAME_WORDS}${TAIL} `, 'iu');

const PHONE_PLACE = '\ufffc';

// With the bullet of a list.
const trimmed = (part) => part.replace(/^[\s:.,;–•*+-]+|(?<![\s:.,;–-])[\s:.,;–-]+$/g, '');

const partsOf = (text) =>
  text
    .split(/[\n,;]/)
    .map((part) => trimmed(part).replace(ADDRESS_LABEL, ''))
    .filter(Boolean);

const asOneLine = (parts) => parts.filter((part) => part !== PHONE_PLACE).join(', ');

/** `text` with a line that marks the place of each of its `phones`, and of their labels. */
const withoutPhones = (text, phones) =>
  phones.reduceRight((rest, { start, end }) => {
    const before = rest
      .slice(0, start)
      .replace(PHONE_LABEL, '')
      .replace(/\(\s*$/, '');
    return `${before}\n${PHONE_PLACE}\n${rest.slice(end).replace(/^\s*[)/]/, '')}`;
  }, text);

/**
 * `{name, notes, parts, addressAt}`. A labelled name is one part and a note one line; the other
 * `parts` keep their order, and `addressAt` is where a labelled address begins among them.
 */
function byHeadings(text) {
  const headings = [...text.matchAll(HEADING)];
  const read = { notes: [], parts: partsOf(text.slice(0, headings[0]?.index)) };
  for (const [at, { 0: heading, index, groups }] of headings.entries()) {
    const body = text.slice(index + heading.length, headings[at + 1]?.index).trimStart();
    if (groups.address) {
      read.addressAt ??= read.parts.length;
      read.parts.push(...partsOf(body));
    } else if (groups.name) {
      const parts = partsOf(body);
      if (parts[0] !== PHONE_PLACE) read.name ??= parts.shift();
      read.parts.push(...parts);
    } else {
      const [line, ...lines] = body.replaceAll(`\n${PHONE_PLACE}\n`, '').split('\n');
      read.notes.push(trimmed(line).replace(/ +/g, ' '));
      read.parts.push(...partsOf(lines.join('\n')));
    }
  }
  return read;
}

/** `[name, its index]` */
function unlabelledName(parts, customerName) {
  const afterLabel = NAME_LABEL.test(parts[0] ?? '') && parts[0].replace(NAME_LABEL, '');
  if (afterLabel && /^(?:\p{Lu}[\p{L}\p{M}]*(?: |$)){2,5}$/u.test(afterLabel))
    return [afterLabel, 0];
  const at = nameAmong(
    parts.map((part) => (part === PHONE_PLACE ? null : part)),
    customerName,
  );
  return [parts[at], at];
}

/**
 * `{recipient, deliveryNote?}`. What is not plainly a name, a number or a note stays in the address,
 * so that no word is lost. Further numbers, and whatever comes before "Address:", join the note.
 */
export function recipientIn(typed, country, customerName = '') {
  const text = typed.normalize('NFC');
  const phones = phonesIn(text, country);
  const { parts, addressAt = 0, ...labelled } = byHeadings(withoutPhones(text, phones));
  const [name, nameAt] = labelled.name ? [labelled.name] : unlabelledName(parts, customerName);
  const partsWhere = (isWanted) =>
    asOneLine(parts.filter((_, at) => at !== nameAt && isWanted(at)));
  const notes = [
    partsWhere((at) => at < addressAt),
    ...labelled.notes,
    ...phones.slice(1).map(({ start, end }) => text.slice(start, end)),
  ];
  return {
    recipient: {
      name,
      phoneE164: phones[0]?.phoneE164,
      address: partsWhere((at) => at >= addressAt),
    },
    deliveryNote: notes.filter(Boolean).join('\n') || undefined,
  };
}
