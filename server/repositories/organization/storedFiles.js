export default function storedFiles({ db, orgId }) {
  return {
    /** Of every file that the organization has on disk. */
    ids: async () =>
      (await db.selectFrom('media').select('id').where('orgId', '=', orgId).execute()).map(
        ({ id }) => id,
      ),
  };
}
