import { fromApprovedOwner, recordConnection } from '../channelAccounts/businessConnections.js';
import { recordPolicy } from '../channelAccounts/policy.js';
import { withoutAgentMessages } from '../notifications/agentMessages.js';

const ABOUT_THE_ACCOUNT = { policy: recordPolicy, connection: recordConnection };

/** Deals with what concerns the account or an agent's alerts, and gives the customers' items. */
export async function customerItems(context, account, items) {
  const [direct, throughOwners] = [[], []];
  for (const item of items) {
    if (!item.customer) await ABOUT_THE_ACCOUNT[item.kind](context, account, item);
    else if (!item.connectionId) direct.push(item);
    else throughOwners.push(await fromApprovedOwner(context, account, item));
  }
  return [
    ...(await withoutAgentMessages(context, account, direct)),
    ...throughOwners.filter(Boolean),
  ];
}
