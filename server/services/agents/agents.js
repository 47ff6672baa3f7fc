import * as z from 'zod';
import { personName } from '../../../rules/fields.js';
import { email, newPassword, roles } from '../../../rules/signIn.js';
import { invalid, parse, SetupError } from '../../core/errors.js';
import { hashPassword, isGuessable, randomPassword } from '../../core/passwords.js';

const TEMPORARY_MS = 7 * 86_400_000;

export const role = z.string().trim().toLowerCase().pipe(z.enum(roles, 'a role is agent or lead'));

const agentFields = z.object({ email, displayName: personName, role: role.default('agent') });

export async function hashNewPassword(password, address) {
  const ownWords = [address, ...address.split('@'), 'team inbox', 'team-inbox'];
  if (await isGuessable(parse(newPassword, password), ownWords)) {
    throw invalid('password_common', { field: 'newPassword' });
  }
  return hashPassword(password);
}

/** A password that the administrator chose, or else a temporary one to hand to the agent. */
export async function choosePassword({ clock }, address, chosen) {
  const temporaryPassword = chosen === undefined ? randomPassword() : null;
  return {
    temporaryPassword,
    stored: {
      passwordHash: await (temporaryPassword
        ? hashPassword(temporaryPassword)
        : hashNewPassword(chosen, address)),
      mustChangePassword: temporaryPassword ? 1 : 0,
      temporaryPasswordUntil: temporaryPassword && clock() + TEMPORARY_MS,
    },
  };
}

export async function agentByEmail({ agents }, address) {
  const agent = await agents.byEmail(parse(email, address));
  if (!agent) throw new SetupError(`No agent of this organization has the e-mail ${address}`);
  return agent;
}

/** Saves changes to an agent and tells the team. */
export async function saveAgent({ agents, events }, agent, changes) {
  const changed = await agents.update(agent, changes);
  events.add('agent.updated', agents.view(changed));
  return changed;
}

export async function addAgent(context, orgId, { password, ...input }) {
  const fields = parse(agentFields, input);
  const { temporaryPassword, stored } = await choosePassword(context, fields.email, password);

  return context.store.transaction(orgId, async ({ agents, audit, events }) => {
    if (await agents.byEmail(fields.email)) {
      throw new SetupError(`${fields.email} is already an agent of this organization`);
    }
    const agent = agents.view(await agents.add({ ...fields, ...stored }));
    await audit.addAbout(agent, 'agent.added', { role: agent.role });
    events.add('agent.updated', agent);
    return { ...agent, temporaryPassword };
  });
}

export async function listAgents({ store }, orgId) {
  const { agents } = store.read(orgId);
  return { items: (await agents.list()).map(agents.view), nextCursor: null };
}
