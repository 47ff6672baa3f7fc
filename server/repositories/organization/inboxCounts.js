import { isLate } from '../../../rules/conversations.js';
import { groupedSum } from '../../db/groupedWrites.js';
import { labelIdsOf } from './labelled.js';

const PLACE = ['orgId', 'labelId', 'assigneeId', 'shelf', 'channel'];
const NONE = '';

/** Each column of totals, and whether a conversation counts in it. */
const COUNTS_IN = {
  total: () => true,
  unread: ({ unreadCount }) => unreadCount > 0,
  waiting: ({ waitingSince }) => Boolean(waitingSince),
  late: isLate,
  notSent: ({ notSentCount }) => notSentCount > 0,
};
const TOTALS = Object.keys(COUNTS_IN);

const countsAlike = (a, b) =>
  a.shelf === b.shelf &&
  a.assigneeId === b.assigneeId &&
  a.labelIds === b.labelIds &&
  TOTALS.every((name) => COUNTS_IN[name](a) === COUNTS_IN[name](b));

const eachTotal = (valueOf) => Object.fromEntries(TOTALS.map((name) => [name, valueOf(name)]));

const addToPlace = groupedSum('inboxCounts', PLACE, TOTALS);

/** Running totals, kept with each change so that counting never reads the conversations. */
export default function inboxCounts({ db, orgId }) {
  function differences(before, after) {
    const rows = new Map();
    const count = (conversation, by) => {
      const { assigneeId, shelf, channel } = conversation;
      for (const labelId of [NONE, ...labelIdsOf(conversation)]) {
        const place = { orgId, labelId, assigneeId: assigneeId ?? NONE, shelf, channel };
        const key = Object.values(place).join();
        const row = rows.get(key) ?? { ...place, ...eachTotal(() => 0) };
        for (const name of TOTALS) if (COUNTS_IN[name](conversation)) row[name] += by;
        rows.set(key, row);
      }
    };
    if (before) count(before, -1);
    if (after) count(after, 1);
    return [...rows.values()].filter((row) => TOTALS.some((name) => row[name] !== 0));
  }

  return {
    /** Follows a conversation that was added or changed. Most changes need no query. */
    async follow(before, after) {
      if (before && countsAlike(before, after)) return;
      for (const row of differences(before, after)) await addToPlace(db, row);
    },

    /** Follows a conversation that is being deleted. */
    async forget(conversation) {
      for (const row of differences(conversation, null)) await addToPlace(db, row);
    },

    /** How many chats each assignee has on `shelves`, and how many of those have each need. */
    async byAssignee({ shelves, channel, labelId = NONE }) {
      const rows = await db
        .selectFrom('inboxCounts')
        .select(({ fn }) => ['assigneeId', ...TOTALS.map((name) => fn.sum(name).as(name))])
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
