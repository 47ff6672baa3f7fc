import { repeat } from '../repeat.js';

/** In a quiet shop, a deleted message could stay for days in SQLite's write-ahead log. */
export default function deletedWords(context) {
  let isWanted = false;
  context.signals.subscribe('words deleted', () => (isWanted = true));

  return repeat(context, { name: 'emptying the log', everyMs: 5000 }, async () => {
    if (!isWanted) return;
    isWanted = false;
    if (!(await context.store.emptyLog())) isWanted = true;
  });
}
