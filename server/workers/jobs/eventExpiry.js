import { deleteExpiredEvents } from '../../services/events/eventLog.js';
import { drain } from '../repeat.js';

export default function eventExpiry(context) {
  return drain(context, { name: 'event expiry', everyMs: 3_600_000 }, deleteExpiredEvents);
}
