import { setTimeout as sleep } from 'node:timers/promises';
import { organizationsBehind, storeSomeFigures } from '../../services/reports/recount.js';
import { repeat } from '../repeat.js';

const PAUSE_MS = 15;

/** Only makes reports quicker: one that is read meanwhile counts the changed chats itself. */
export default function reportFigures(context) {
  return repeat(context, { name: 'counting for reports', everyMs: 60_000 }, async (signal) => {
    for (const { id } of await organizationsBehind(context)) {
      while (!signal.aborted && (await storeSomeFigures(context, id))) await sleep(PAUSE_MS);
    }
  });
}
