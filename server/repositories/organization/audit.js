import { pageOf } from '../paging.js';
import { isoTime, newId } from '../rows.js';

export default function audit({ db, orgId, now }) {
  const add = (action, agentId, details = {}, subjectId = null) =>
    db
      .insertInto('auditEntries')
      .values({
        id: newId(),
        orgId,
        agentId,
        subjectId,
        action,
        details: JSON.stringify(details),
        createdAt: now,
      })
      .execute();

  return {
    /** `agentId` is who did it; null means the command line or the server itself. */
    add,

    /** Something done to an agent's account, by an administrator or, without `byId`, by no agent. */
    addAbout: (agent, action, details, byId = null) =>
      add(action, byId, { email: agent.email, ...details }, agent.id),

    /** Newest first. `action` also finds the actions under it, as `agent` finds `agent.added`. */
    page({ agentId, action, since, before, limit, cursor }) {
      const entries = db
        .selectFrom('auditEntries')
        .leftJoin('agents', 'agents.id', 'auditEntries.agentId')
        .selectAll('auditEntries')
        .select('agents.email')
        .where('auditEntries.orgId', '=', orgId)
        .where('auditEntries.createdAt', '>=', since ?? 0)
        .where('auditEntries.createdAt', '<', before ?? Number.MAX_SAFE_INTEGER)
        .$if(Boolean(agentId), (query) =>
          query.where((eb) => eb('agentId', '=', agentId).or('subjectId', '=', agentId)),
        )
        .$if(Boolean(action), (query) =>
          query.where((eb) => eb('action', '=', action).or('action', 'like', `${action}.%`)),
        );
      const by = { 'auditEntries.createdAt': Number, 'auditEntries.id': String };
      return pageOf(entries, { by, limit, cursor });
    },

    view: ({ id, createdAt, action, email, details }) => ({
      id,
      createdAt: isoTime(createdAt),
      action,
      by: email,
      details: JSON.parse(details),
    }),
  };
}
