import { groupedUpdate } from '../../db/groupedWrites.js';
import { fromJson } from '../rows.js';

const COPIED = ['assigneeId', 'shelf', 'channel', 'lastMessageAt', 'waitRank', 'searchText'];

export const labelIdsOf = (conversation) => fromJson(conversation.labelIds) ?? [];

const move = groupedUpdate('labelled');

/** Copies of what the Inbox filters and sorts by, so that a label's list has indexes of its own. */
export default function labelled({ db, orgId }) {
  return {
    async follow(before, after) {
      if (!before.labelIds && !after.labelIds) return;
      const place = Object.fromEntries(COPIED.map((name) => [name, after[name]]));
      const labelIds = labelIdsOf(after);

      if (before.labelIds !== after.labelIds) {
        await db.deleteFrom('labelled').where('id', '=', after.id).execute();
        const rows = labelIds.map((labelId) => ({ ...place, id: after.id, labelId, orgId }));
        if (rows.length > 0) await db.insertInto('labelled').values(rows).execute();
      } else if (labelIds.length > 0 && COPIED.some((name) => before[name] !== after[name])) {
        await move(db, { orgId, id: after.id, ...place });
      }
    },
  };
}
