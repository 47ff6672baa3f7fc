// Chats in a person's own account, which reach the bot through a business connection.
const WINDOW_MS = 24 * 3_600_000;

export const ownerOf = (account, chat) => account.owners?.find(({ id }) => id === chat.ownerId);

export const ownerAt = (account, connectionId) =>
  account.owners?.find((owner) => owner.connectionId === connectionId);

export function update(account, content) {
  account.lastUpdateId = (account.lastUpdateId ?? 640_120_000) + 1;
  return { update_id: account.lastUpdateId, ...content };
}

export const connectionOf = (owner) => ({
  id: owner.connectionId,
  user: { id: Number(owner.id), is_bot: false, first_name: owner.name, username: owner.username },
  user_chat_id: Number(owner.id),
  date: Math.floor(owner.attachedAt / 1000),
  rights: { can_reply: owner.canReply || undefined },
  is_enabled: owner.isEnabled,
});

export const connectionEvent = (account, owner) =>
  update(account, { business_connection: connectionOf(owner) });

/** Why Telegram would refuse a send in an owner's name, if it would. */
export function businessRefusal(world, owner, chat) {
  if (!owner?.isEnabled) return 'BUSINESS_CONNECTION_INVALID';
  if (!chat || !owner.canReply) return 'BUSINESS_PEER_INVALID';
  return world.sinceCustomerWrote(chat) > WINDOW_MS ? 'BUSINESS_PEER_USAGE_MISSING' : null;
}
