/** The steps of deleting an organization. Each row takes along whatever it owns. */
export default function removal({ db, orgId }) {
  const idsIn = (table, limit) =>
    db.selectFrom(table).select('id').where('orgId', '=', orgId).limit(limit);

  return {
    async ofCustomers(limit) {
      const { numDeletedRows } = await db
        .deleteFrom('customers')
        .where('id', 'in', idsIn('customers', limit))
        .executeTakeFirst();
      return Number(numDeletedRows);
    },

    fileIds: async (limit) => (await idsIn('media', limit).execute()).map(({ id }) => id),

    ofFiles: (ids) =>
      db.deleteFrom('media').where('orgId', '=', orgId).where('id', 'in', ids).execute(),

    ofTheRest: () => db.deleteFrom('organizations').where('id', '=', orgId).execute(),
  };
}
