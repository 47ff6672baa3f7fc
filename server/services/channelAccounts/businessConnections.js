// Anybody can attach a bot to their own Telegram account, so only an approved owner's chats count.
import { channels } from '../../channels/index.js';
import { AccountRejection, ChatRejection, PlatformRejection } from '../../channels/outcomes.js';
import { callAccount } from './platformCalls.js';

/** Keeps an owner's latest connection. Gives the owner. */
export const recordConnection = ({ store }, account, item) =>
  store.transaction(account.orgId, async ({ businessOwners }) => {
    const { ownerId, connectionId, name, username, mayReply, at: attachedAt = null } = item;
    const known = await businessOwners.get(account.id, ownerId);
    const isFormer = known?.connectionId !== connectionId && attachedAt < known?.attachedAt;
    if (isFormer) return known;
    const connection = { connectionId, name, username, attachedAt, mayReply: Number(mayReply) };
    return businessOwners.save(account.id, ownerId, connection);
  });

/** A connection may have been made before this server asked for such updates. */
async function ownerBehind(context, account, connectionId) {
  const { businessOwners } = context.store.read(account.orgId);
  const known = await businessOwners.byConnection(account.id, connectionId);
  if (known) return known;

  const describe = (client) => channels[account.kind].describeConnection(client, connectionId);
  const item = await callAccount(context, account, describe).catch((error) => {
    // Any other failure fails the update, which Telegram then sends again.
    if (!(error instanceof PlatformRejection) || error instanceof AccountRejection) throw error;
  });
  return item && recordConnection(context, account, item);
}

/** An item of an owner's chat with its customer keyed by that owner, or nothing if unapproved. */
export async function fromApprovedOwner(context, account, { connectionId, ...item }) {
  const owner = await ownerBehind(context, account, connectionId);
  if (!owner?.approvedAt) return undefined;
  return { ...item, customer: channels[account.kind].inAccountOf(owner.ownerId, item.customer) };
}

/** Where a reply goes. An owner's connection has a new id each time that they attach the bot. */
export async function addressOf({ store }, account, conversation) {
  const address = JSON.parse(conversation.address);
  if (!address.ownerId) return address;
  const owner = await store.read(account.orgId).businessOwners.get(account.id, address.ownerId);
  if (!owner?.approvedAt) throw new ChatRejection('business_not_approved');
  if (!owner.mayReply) throw new ChatRejection('business_disconnected');
  return { ...address, connectionId: owner.connectionId };
}
