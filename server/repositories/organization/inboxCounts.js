import { writeCompiledOnce } from '../../db/compiledOnce.js';
import { labelIdsOf } from './labelled.js';

const PLACE = ['orgId', 'labelId', 'assigneeId', 'shelf', 'channel'];
const NONE = '';

const countsAlike = (a, b) =>
  a.shelf === b.shelf &&
  a.assigneeId === b.assigneeId &&
  a.labelIds === b.labelIds &&
  Boolean(a.unreadCount) === Boolean(b.unreadCount);

const added = (name) => (eb) => eb(`inboxCounts.${name}`, '+', eb.ref(`excluded.${name}`));

const addToPlace = writeCompiledOnce((db, row) =>
  db
    .insertInto('inboxCounts')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(PLACE).doUpdateSet({ total: added('total'), unread: added('unread') }),
    ),
);

/** Running totals, kept with each change so that counting never reads the conversations. */
export default function inboxCounts({ db, orgId }) {
  function differences(before, after) {
    const rows = new Map();
    const count = (conversation, by) => {
      const { assigneeId, shelf, channel, unreadCount } = conversation;
      for (const labelId of [NONE, ...labelIdsOf(conversation)]) {
        const place = { orgId, labelId, assigneeId: assigneeId ?? NONE, shelf, channel };
        const key = Object.values(place).join();
        const { total = 0, unread = 0 } = rows.get(key) ?? {};
        rows.set(key, { ...place, total: total + by, unread: unread + (unreadCount ? by : 0) });
      }
    };
    if (before) count(before, -1);
    count(after, 1);
    return [...rows.values()].filter(({ total, unread }) => total !== 0 || unread !== 0);
  }

  return {
    /** Follows a conversation that was added or changed. Most changes need no query. */
    async follow(before, after) {
      if (before && countsAlike(before, after)) return;
      for (const row of differences(before, after)) await addToPlace(db, row);
    },

    /** How many chats each assignee has on `shelves`, and how many of those are unread. */
    async byAssignee({ shelves, channel, labelId = NONE }) {
      const rows = await db
        .selectFrom('inboxCounts')
        .select(({ fn }) => [
          'assigneeId',
          fn.sum('total').as('total'),
          fn.sum('unread').as('unread'),
        ])
        .where('orgId', '=', orgId)
        .where('labelId', '=', labelId)
        .where('shelf', 'in', shelves)
        .$if(channel !== undefined, (query) => query.where('channel', '=', channel))
        .groupBy('assigneeId')
        .execute();
      return rows.map((row) => ({ ...row, assigneeId: row.assigneeId || null }));
    },

    forgetLabel: (labelId) =>
      db
        .deleteFrom('inboxCounts')
        .where('orgId', '=', orgId)
        .where('labelId', '=', labelId)
        .execute(),
  };
}
