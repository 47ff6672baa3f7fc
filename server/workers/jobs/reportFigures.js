import { setTimeout as sleep } from 'node:timers/promises';
import { organizationsBehind, storeSomeFigures } from '../../services/reports/recount.js';
import { repeat } from '../repeat.js';

const PAUSE_MS = 15;

/** Only makes reports quicker: one that is read meanwhile counts the changed chats itself. */
export default function reportFigures(context) {
  let isStopping = false;
  const job = repeat(context, { name: 'counting for reports', everyMs: 60_000 }, async () => {
    for (const { id } of await organizationsBehind(context)) {
      while (!isStopping && (await storeSomeFigures(context, id))) await sleep(PAUSE_MS);
    }
  });
  return {
    stop() {
      isStopping = true;
      return job.stop();
    },
  };
}
