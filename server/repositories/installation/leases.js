// Between the clocks of processes that share a database.
const SKEW_MS = 60_000;

export default function leases({ db, now }) {
  return {
    /** Takes or renews the right to do a named job in one place only. Tells whether it is held. */
    async hold(name, holder, forMs) {
      const lease = { holder, until: now + forMs };
      const existing = await db
        .insertInto('leases')
        .values({ name, ...lease })
        .onConflict((conflict) =>
          conflict
            .column('name')
            .doUpdateSet(lease)
            .where((eb) =>
              eb.or([
                eb('leases.holder', '=', holder),
                eb('leases.until', '<', now),
                // Taken while the clock ran fast.
                eb('leases.until', '>', lease.until + SKEW_MS),
              ]),
            ),
        )
        .returning('name')
        .executeTakeFirst();
      return existing !== undefined;
    },

    release: (name, holder) =>
      db.deleteFrom('leases').where('name', '=', name).where('holder', '=', holder).execute(),
  };
}
