import { isGoodLink } from '../mediaLinks.js';

export default function media({ db, now, vault }) {
  const all = () => db.selectFrom('media').selectAll();

  return {
    isGoodLink: (id, link) => isGoodLink(vault, now, id, link),

    get: (id) =>
      all()
        .where('id', '=', id)
        .where((eb) => eb.or([eb('discardAt', 'is', null), eb('discardAt', '>', now)]))
        .executeTakeFirst(),

    discarded: (limit) => all().where('discardAt', '<=', now).limit(limit).execute(),
  };
}
