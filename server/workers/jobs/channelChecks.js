import { checkDueAccounts, makeChecksDue } from '../../services/channelAccounts/healthChecks.js';
import { repeat } from '../repeat.js';

/** Checks every account at start, since Meta drops a subscription during an outage, then hourly. */
export default function channelChecks(context) {
  let hasStarted = false;
  return repeat(context, { name: 'channel check', everyMs: 1000 }, async (signal) => {
    if (!hasStarted) await makeChecksDue(context);
    hasStarted = true;
    await checkDueAccounts(context, signal);
  });
}
