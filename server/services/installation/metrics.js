import { backupStatus } from './backupStatus.js';

/** What an operator watches: the queues, the accounts' problems and the backups. */
export async function readMetrics(context) {
  const { backlog, now } = context.store.installation();
  const queues = (await backlog.queues()).map(({ name, length, oldestAt }) => ({
    name,
    length,
    oldestMs: Math.max(0, now - (oldestAt ?? now)),
  }));
  return { queues, accounts: await backlog.accounts(), backups: await backupStatus(context) };
}
