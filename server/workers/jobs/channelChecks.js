import { setMaxListeners } from 'node:events';
import { checkDueAccounts, makeChecksDue } from '../../services/channelAccounts/healthChecks.js';
import { repeat } from '../repeat.js';

/** Checks every account at start, since Meta drops a subscription during an outage, then hourly. */
export default function channelChecks(context) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  let hasStarted = false;

  const checking = repeat(context, { name: 'channel check', everyMs: 1000 }, async () => {
    if (!hasStarted) await makeChecksDue(context);
    hasStarted = true;
    await checkDueAccounts(context, stopping.signal);
  });

  return {
    stop() {
      stopping.abort();
      return checking.stop();
    },
  };
}
