import { email, newPassword } from '../../../rules/signIn.js';
import { ApiError, invalid, parse } from '../../core/errors.js';
import { hashPassword, isGuessable, randomPassword } from '../../core/passwords.js';

const TEMPORARY_MS = 7 * 86_400_000;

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

export async function agentByEmail({ store }, orgId, address) {
  const agent = await store.read(orgId).agents.byEmail(parse(email, address));
  if (!agent) throw new ApiError(404, 'agent_unknown', { email: address });
  return agent;
}

/** Saves changes to an agent and tells the team. */
export async function saveAgent({ agents, events }, agent, changes) {
  const changed = await agents.update(agent, changes);
  events.add('agent.updated', agents.view(changed));
  return changed;
}

export async function listAgents({ store }, orgId) {
  const { agents } = store.read(orgId);
  return { items: (await agents.list()).map(agents.view), nextCursor: null };
}
