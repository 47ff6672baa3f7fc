import { deleteExpiredEvents } from '../../services/events/eventLog.js';
import { repeat } from '../repeat.js';

export default function eventExpiry(context) {
  const job = repeat(context, { name: 'event expiry', everyMs: 3_600_000 }, async () => {
    if (await deleteExpiredEvents(context)) job.wake();
  });
  return job;
}
