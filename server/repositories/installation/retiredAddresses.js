export default function retiredAddresses({ db }) {
  return {
    get: (kind, id) =>
      db
        .selectFrom('retiredAddresses')
        .selectAll()
        .where('id', '=', id)
        .where('kind', '=', kind)
        .executeTakeFirst(),
  };
}
