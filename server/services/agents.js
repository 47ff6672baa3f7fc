import * as z from 'zod';
import { personName } from '../../rules/fields.js';
import { email, newPassword, roles } from '../../rules/signIn.js';
import { parse, SetupError } from '../core/errors.js';
import { hashPassword, randomPassword } from '../core/passwords.js';
import { announceEnded, describeAgent } from './signingIn.js';

const agentFields = z.object({
  email,
  displayName: personName,
  role: z.enum(roles).default('agent'),
});

/** A password that the administrator chose, or else a temporary one to hand to the agent. */
async function choosePassword(chosen) {
  const temporaryPassword = chosen === undefined ? randomPassword() : null;
  const passwordHash = await hashPassword(temporaryPassword ?? parse(newPassword, chosen));
  return {
    temporaryPassword,
    stored: { passwordHash, mustChangePassword: temporaryPassword ? 1 : 0 },
  };
}

async function agentByEmail({ agents }, address) {
  const agent = await agents.byEmail(parse(email, address));
  if (!agent) throw new SetupError(`No agent of this organization has the e-mail ${address}`);
  return agent;
}

/** Saves changes to an agent and tells the team. */
export async function changeAgent({ agents, events }, agent, changes) {
  const changed = await agents.update(agent, changes);
  events.add('agent.updated', agents.view(changed));
  return changed;
}

export async function addAgent({ store }, orgId, { password, ...input }) {
  const fields = parse(agentFields, input);
  const { temporaryPassword, stored } = await choosePassword(password);

  return store.change(orgId, async ({ agents, audit, events }) => {
    if (await agents.byEmail(fields.email)) {
      throw new SetupError(`${fields.email} is already an agent of this organization`);
    }
    const agent = agents.view(await agents.add({ ...fields, ...stored }));
    await audit.add('agent.added', null, { email: agent.email, role: agent.role });
    events.add('agent.updated', agent);
    return { ...agent, temporaryPassword };
  });
}

/** Replaces an agent's password and ends all their sign-ins. */
export async function resetPassword({ store }, orgId, address, password) {
  const { temporaryPassword, stored } = await choosePassword(password);

  return store.change(orgId, async (change) => {
    const agent = await changeAgent(change, await agentByEmail(change, address), stored);
    announceEnded(change, await change.signIns.endAllOf(agent.id));
    await change.audit.add('agent.password_reset', null, { email: agent.email });
    return { ...change.agents.view(agent), temporaryPassword };
  });
}

export async function listAgents({ store }, orgId) {
  const { agents } = store.read(orgId);
  return { items: (await agents.list()).map(agents.view), nextCursor: null };
}

export async function describeMe({ store }, me) {
  const { agent, organization } = await describeAgent(store.read(me.orgId), me);
  return { ...agent, organization };
}
