/** PostgreSQL refuses U+0000 in text, and a customer's message must never be refused. */
export const storable = (value) =>
  typeof value === 'string' ? value.replaceAll('\0', '\ufffd') : value;

const NUL_OR_HALF_A_PAIR = /\\u(0000|d[89a-f])/;

/** In JSON it also refuses half a surrogate pair. */
export function storableJson(value) {
  const json = JSON.stringify(value);
  if (!NUL_OR_HALF_A_PAIR.test(json)) return json;
  return JSON.stringify(value, (_key, one) =>
    typeof one === 'string' ? storable(one).toWellFormed() : one,
  );
}
