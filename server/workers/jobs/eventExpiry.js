import { deleteExpiredEvents } from '../../services/events/eventLog.js';
import { drainInBackground } from '../background.js';

export default function eventExpiry(context) {
  return drainInBackground(
    context,
    { name: 'event expiry', everyMs: 3_600_000 },
    deleteExpiredEvents,
  );
}
