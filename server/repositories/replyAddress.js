/** The number that a chat's replies go to, whatever its customer's record says. Only WhatsApp has one. */
export function replyPhoneOf({ channel, address }) {
  const waId = channel === 'whatsapp' && JSON.parse(address).waId;
  return waId ? `+${waId}` : null;
}

/** Whether a chat's number has gone to somebody else. WhatsApp's user id may still reach its customer. */
export const hasGivenUpNumber = (conversation) =>
  !replyPhoneOf(conversation) && Boolean(JSON.parse(conversation.address).gaveUpNumber);

export const leadsNowhere = (conversation) =>
  hasGivenUpNumber(conversation) && !JSON.parse(conversation.address).userId;
