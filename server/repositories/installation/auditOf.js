import audit from '../organization/audit.js';

/** An organization's audit log, for a transaction that spans organizations. */
export default function auditOf({ db, now }) {
  return (orgId) => audit({ db, now, orgId });
}
