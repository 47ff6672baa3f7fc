import agents from '../organization/agents.js';

/** An organization's agents, for the transaction that also makes the organization. */
export default function agentsOf({ db, now }) {
  return (orgId) => agents({ db, now, orgId });
}
