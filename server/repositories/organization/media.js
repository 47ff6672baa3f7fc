import { viewAttachment } from '../mediaLinks.js';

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
