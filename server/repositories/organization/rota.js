/** Who of the team can be reached, and whose turn it is. */
export default function rota({ db, orgId, now }) {
  const any = (eb, table, refine = (query) => query) =>
    refine(eb.selectFrom(table))
      .select(eb.lit(1).as('one'))
      .whereRef(`${table}.agentId`, '=', 'agents.id')
      .limit(1);

  return {
    /** The agents with access, the one who has gone longest without a turn first. */
    team: () =>
      db
        .selectFrom('agents')
        .select((eb) => [
          'id',
          'away',
          'lastTurn',
          any(eb, 'connections', (rows) => rows.where('until', '>', now)).as('isConnected'),
          any(eb, 'alertLinks').as('hasAlerts'),
          any(eb, 'signIns', (rows) =>
            rows.where('endedAt', 'is', null).where('expiresAt', '>', now),
          ).as('isSignedIn'),
        ])
        .where('orgId', '=', orgId)
        .where('disabledAt', 'is', null)
        .orderBy('lastTurn')
        .orderBy('id')
        .execute(),

    noteTurn: (agentId, lastTurn) =>
      db
        .updateTable('agents')
        .set({ lastTurn })
        .where('orgId', '=', orgId)
        .where('id', '=', agentId)
        .execute(),
  };
}
