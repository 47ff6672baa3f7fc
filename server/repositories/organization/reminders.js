export default function reminders({ db, orgId }) {
  const openAfter = (agentId, time) =>
    db
      .selectFrom('tasks')
      .innerJoin('customers', 'customers.id', 'tasks.customerId')
      .selectAll('tasks')
      .select('customers.name as customerName')
      .where('tasks.orgId', '=', orgId)
      .where('assigneeId', '=', agentId)
      .where('done', '=', 0)
      .where('dueAt', '>', time)
      .where('remindAt', 'is not', null);

  return {
    /** An agent's tasks to be reminded of after a time, soonest first. */
    after: (agentId, time, limit) =>
      openAfter(agentId, time).orderBy('dueAt').orderBy('tasks.id').limit(limit).execute(),

    /** The same up to a second time, latest first. */
    between: (agentId, from, to, limit) =>
      openAfter(agentId, from)
        .where('dueAt', '<=', to)
        .orderBy('dueAt', 'desc')
        .orderBy('tasks.id', 'desc')
        .limit(limit)
        .execute(),

    /** The tasks of linked agents that have come due by `time` since the last look. */
    dueForAlert: (agentIds, time) =>
      db
        .selectFrom('alertLinks')
        .innerJoin('tasks', (join) =>
          join
            .onRef('tasks.orgId', '=', 'alertLinks.orgId')
            .onRef('tasks.assigneeId', '=', 'alertLinks.agentId'),
        )
        .selectAll('tasks')
        .where('alertLinks.orgId', '=', orgId)
        .where('alertLinks.agentId', 'in', agentIds)
        .where('done', '=', 0)
        .whereRef('dueAt', '>', 'remindedUntil')
        .where('dueAt', '<=', time)
        .where('remindAt', 'is not', null)
        .execute(),
  };
}
