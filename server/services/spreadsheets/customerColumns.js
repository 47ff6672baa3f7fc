import { fold } from '../../../rules/search.js';

// Headers without accents, case or punctuation, as shops, address books and web shops write them.
const PHONE =
  /\b(phone|phones|telephone|tel|mobile|cell|cellphone|whatsapp|zalo|sdt|dt|dtdd|dien thoai|di dong|contact (no|number)|so lien (he|lac)|phonenumber|^number$)\b/;
const NOT_A_VALUE = /\b(type|label|accepts|marketing|verified|fax|phonetic|email|e mail|loai)\b/;
const OWNER =
  /^(default address|billing|shipping|delivery|home|customer s|customer|client|contact|buyer|recipient) /;

/** The first pattern that fits a header names its field. Those of an address are in its order. */
const FIELDS = [
  ['id', /^(id|team inbox id)$/],
  ['name', /^((full|display) ?name|name|customer|client|contact|buyer|recipient|customername)$/],
  [
    'name',
    /^(ho (va )?ten( kh| khach( hang)?| nguoi (nhan|mua))?|ten (kh|khach( hang)?|day du|lien he|nguoi (nhan|mua))|khach( hang)?|nguoi (nhan|mua))$/,
  ],
  ['firstName', /^(first ?name|given ?name|forename|first)$/],
  ['middleName', /^(middle ?name|additional name)$/],
  ['lastName', /^(last ?name|family ?name|surname|last)$/],
  ['ho', /^ho( (va )?(ten |chu )?(dem|lot))?$/],
  ['dem', /^(ten |chu )?(dem|lot)$/],
  ['ten', /^ten$/],
  ['fullAddress', /^(address 1 formatted|full address)$/],
  [
    'street',
    /^(address( line)?( ?1)?|(address 1 )?street( address)?|dia chi( 1| giao hang| nhan hang| khach hang| lien he| chi tiet)?|d ?c)$/,
  ],
  ['street2', /^(address( line)? ?2|street 2|dia chi 2)$/],
  ['ward', /^(ward|phuong( xa)?|xa( phuong)?)$/],
  ['district', /^(district|quan( huyen)?|khu vuc( giao hang)?)$/],
  ['city', /^((address 1 )?city|town|thanh pho)$/],
  ['province', /^(province|state|(address 1 )?region|tinh( thanh( pho)?| tp)?)$/],
  ['notes', /^(notes?|comments?|remarks?|ghi chu)$/],
  ['source', /^(source|nguon( khach( hang)?)?)$/],
];

/** The fields that make up each part of a customer, in the order that they are written. */
export const NAME_PARTS = ['ho', 'dem', 'ten', 'firstName', 'middleName', 'lastName'];
export const ADDRESS_PARTS = ['street', 'street2', 'ward', 'district', 'city', 'province'];

function fieldOf(cell) {
  const spaced = String(cell ?? '').replace(/([a-z])([A-Z])/g, '$1 $2');
  const header = fold(spaced.replace(/\(.*\)/, ''))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  if (header.length > 40 || NOT_A_VALUE.test(header) || /\d{3}/.test(header)) return null;
  if (PHONE.test(header)) return 'phone';
  const fits = ([, pattern]) => pattern.test(header) || pattern.test(header.replace(OWNER, ''));
  return FIELDS.find(fits)?.[0] ?? null;
}

const partOf = (field) => {
  if (NAME_PARTS.includes(field)) return 'name';
  return field === 'fullAddress' || ADDRESS_PARTS.includes(field) ? 'address' : field;
};

/**
 * The first row that names both a name and a phone, as `{at, columns}`, or null. A column is
 * `{header, field, part}`, where `part` is what it gives a customer; both are null if it is not used.
 */
export function findHeader(rows) {
  for (const [at, row] of rows.entries()) {
    const columns = row.map((cell) => {
      const field = fieldOf(cell);
      return { header: String(cell ?? '').trim(), field, part: partOf(field) };
    });
    const has = (wanted) => columns.some(({ part }) => part === wanted);
    if (has('name') && has('phone')) return { at, columns };
  }
  return null;
}
