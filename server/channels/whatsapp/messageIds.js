const TOKEN = /[\dA-F]{16,}(?=\0$)/i;

/**
 * One message can have two ids, scoped to the customer's number and to their user id. Decoded, both
 * end in the same token. Meta does not document this, so an id of another form has no key.
 */
export function messageKey(id) {
  if (!id?.startsWith('wamid.')) return undefined;
  const decoded = Buffer.from(id.slice('wamid.'.length), 'base64').toString('latin1');
  return TOKEN.exec(decoded)?.[0].toUpperCase();
}
