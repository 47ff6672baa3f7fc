import { newId } from '../rows.js';

export default function audit({ db, orgId, now }) {
  return {
    /** `agentId` is who did it; null means the administrator or the server itself. */
    add: (action, agentId, details = {}) =>
      db
        .insertInto('auditEntries')
        .values({
          id: newId(),
          orgId,
          agentId,
          action,
          details: JSON.stringify(details),
          createdAt: now,
        })
        .execute(),
  };
}
