import { found, invalid } from '../../core/errors.js';
import {
  administratorTransaction,
  requireAdministrator,
  requireRecentPassword,
} from '../shared/actors.js';

async function botAt({ channelAccounts }, id) {
  const account = found(await channelAccounts.get(id));
  if (account.kind !== 'telegram') throw invalid('owners_telegram_only');
  return account;
}

/** Those who attached the bot with `id` to their own Telegram account, or were approved ahead. */
export async function listBusinessOwners({ store }, actor, { id }) {
  requireAdministrator(actor);
  const scope = store.read(actor.orgId);
  const owners = await scope.businessOwners.list((await botAt(scope, id)).id);
  return owners.map(scope.businessOwners.view);
}

/** Any user id, so that an owner can be approved ahead. A username must be of one who has attached. */
async function ownerIdOf({ businessOwners }, account, given) {
  const wanted = given.trim().replace(/^@/, '').toLowerCase();
  if (/^[1-9]\d{0,15}$/.test(wanted)) return wanted;
  const [owner, another] = (await businessOwners.list(account.id)).filter(
    ({ username }) => username?.toLowerCase() === wanted,
  );
  if (!owner || another) throw invalid('owner_unknown', { owner: given });
  return owner.ownerId;
}

/** Lets the chats of `owner` (a user id or username) into the Inbox from now on, or stops them. */
export function approveBusinessOwner(context, actor, { id, owner, approved }) {
  requireRecentPassword(context, actor);
  return administratorTransaction(context, actor, async (tx) => {
    const account = await botAt(tx, id);
    const ownerId = await ownerIdOf(tx, account, owner);
    if (!approved && !(await tx.businessOwners.get(id, ownerId)))
      throw invalid('owner_unknown', { owner });

    const approvedAt = approved ? tx.now : null;
    const saved = await tx.businessOwners.save(id, ownerId, { approvedAt });
    const action = approved ? 'channel.owner_approved' : 'channel.owner_revoked';
    await tx.audit.add(action, actor.id, { id, name: account.name, ownerId });
    return tx.businessOwners.view(saved);
  });
}
