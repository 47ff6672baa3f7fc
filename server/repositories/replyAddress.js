/** The number that a chat's replies go to, whatever its customer's record says. Only WhatsApp has one. */
export function replyPhoneOf({ channel, address }) {
  const waId = channel === 'whatsapp' && JSON.parse(address).waId;
  return waId ? `+${waId}` : null;
}
