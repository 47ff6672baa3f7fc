import { sql } from 'kysely';
import { viewAttachment } from '../mediaLinks.js';

const IDS_PER_QUERY = 500;

export default function media(scope) {
  const { db, orgId } = scope;

  return {
    get: (id) =>
      db
        .selectFrom('media')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '=', id)
        .executeTakeFirst(),

    add: (file) =>
      db
        .insertInto('media')
        .values({ ...file, orgId })
        .execute(),

    /** `discardAt` null keeps the files for good. */
    discardAt: (ids, discardAt) =>
      db
        .updateTable('media')
        .set({ discardAt })
        .where('orgId', '=', orgId)
        .where('id', 'in', ids)
        .execute(),

    /** Discards, from `discardAt`, those of the files that no message or saved reply holds. */
    async release(ids, discardAt = scope.now) {
      const holding = (table) =>
        db.selectFrom(table).select('mediaId').whereRef('mediaId', '=', sql.ref('media.id'));
      for (let at = 0; at < ids.length; at += IDS_PER_QUERY) {
        await db
          .updateTable('media')
          .set({ discardAt })
          .where('orgId', '=', orgId)
          .where('id', 'in', ids.slice(at, at + IDS_PER_QUERY))
          .where(({ not, exists }) => not(exists(holding('messageFiles'))))
          .where(({ not, exists }) => not(exists(holding('savedReplyFiles'))))
          .execute();
      }
      if (ids.length > 0) scope.signal('media discarded');
    },

    /** Tells whether the file was still to be discarded, and so is gone. */
    async removeIfDiscarded(id) {
      const { numDeletedRows } = await db
        .deleteFrom('media')
        .where('orgId', '=', orgId)
        .where('id', '=', id)
        .where('discardAt', 'is not', null)
        .executeTakeFirst();
      return numDeletedRows > 0;
    },

    view: (file) => viewAttachment(scope, file),
  };
}
