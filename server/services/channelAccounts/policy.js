import { AccountRejection } from '../../channels/outcomes.js';
import { HEALTHY, problemOf, saveAccount } from './health.js';

const effects = {
  warning: (_account, reason) => ({ warning: reason }),
  block: ({ kind }, reason) => problemOf(kind, new AccountRejection('restricted', reason)),
  unblock: ({ problem }) => ({ warning: null, ...(problem === 'restricted' && HEALTHY) }),
};

/** A platform warns, blocks or unblocks an account. A repeat or a late one changes nothing. */
export const recordPolicy = ({ store }, { id, orgId }, { action, reason, at }) =>
  store.transaction(orgId, async (tx) => {
    const account = await tx.channelAccounts.get(id);
    const policyAt = Math.min(at ?? tx.now, tx.now);
    if (policyAt <= account.policyAt) return;
    const changes = effects[action](account, reason ?? 'No reason was given');
    await saveAccount(tx, account, { ...changes, policyAt });
  });
