import { backupStatus } from '../installation/backupStatus.js';
import { requireAdministrator } from '../shared/actors.js';

/** Only the times: a backup holds every organization, so its place and size are the operator's. */
export async function reviewBackup(context, actor) {
  requireAdministrator(actor);
  const { isScheduled, lastGood, lastFailure } = await backupStatus(context);
  return {
    isScheduled,
    lastGoodAt: lastGood?.madeAt ?? null,
    lastFailedAt: lastFailure?.failedAt ?? null,
  };
}
