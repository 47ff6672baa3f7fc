import { setImmediate as nextTurn } from 'node:timers/promises';

const PAGE = 500;

/** Every row of a repository's list, read so that other requests get their turns in between. */
export async function allPages(records, filters) {
  const rows = [];
  let cursor;
  do {
    const page = await records.page({ ...filters, limit: PAGE, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
    await nextTurn();
  } while (cursor);
  return rows;
}
