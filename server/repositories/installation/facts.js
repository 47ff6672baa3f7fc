export default function facts({ db }) {
  return {
    get: async (name) =>
      (await db.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst())
        ?.value,

    set: (name, value) =>
      db
        .insertInto('facts')
        .values({ name, value })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
        .execute(),

    remove: (name) => db.deleteFrom('facts').where('name', '=', name).execute(),
  };
}
