import { newId } from '../rows.js';

export default function organizations({ db, now }) {
  return {
    byCode: (code) =>
      db.selectFrom('organizations').selectAll().where('code', '=', code).executeTakeFirst(),

    list: () => db.selectFrom('organizations').selectAll().orderBy('code').execute(),

    cursors: () => db.selectFrom('organizations').select(['id', 'cursor']).execute(),

    add: (organization) =>
      db
        .insertInto('organizations')
        .values({ ...organization, id: newId(), createdAt: now })
        .returningAll()
        .executeTakeFirst(),
  };
}
