import { countSomeChats } from '../../services/reports/recount.js';
import { drainInBackground } from '../background.js';

/** Only makes reports quicker: one that is read meanwhile counts the changed chats itself. */
export default function reportFigures(context) {
  const schedule = { name: 'counting for reports', everyMs: 60_000 };
  return drainInBackground(context, schedule, countSomeChats);
}
