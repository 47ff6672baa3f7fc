import { wakeSnoozed } from '../../services/conversations/status.js';
import { repeat } from '../repeat.js';

export default function snoozes(context) {
  return repeat(context, { name: 'snoozes', everyMs: 1000 }, () => wakeSnoozed(context));
}
