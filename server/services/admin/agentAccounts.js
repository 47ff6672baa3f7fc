// What the administrator does to an agent's account. Each takes the organization and an e-mail.
import { parse } from '../../core/errors.js';
import { agentByEmail, saveAgent, choosePassword, role } from '../agents/agents.js';
import { releaseChatsOf } from '../conversations/assignment.js';
import { clearFailedAttempts, isLocked } from '../auth/throttle.js';
import { endSignInsOf } from '../auth/sessions.js';
import { clearTwoStep } from '../auth/twoStep.js';

/** Runs `work`, which gives the agent as they now stand, and records it as `action`. */
const administer = ({ store }, organization, email, { action, ...details }, work) =>
  store.transaction(organization.id, async (tx) => {
    const agent = await work(tx, await agentByEmail(tx, email));
    await tx.audit.addAbout(agent, action, details);
    return tx.agents.view(agent);
  });

/** The same, ending every sign-in of the agent. */
const administerAndSignOut = (context, organization, email, action, work) =>
  administer(context, organization, email, { action }, async (tx, agent) => {
    await endSignInsOf(tx, agent.id);
    return work(tx, agent);
  });

export function setRole(context, organization, email, given) {
  const changes = { role: parse(role, given) };
  const entry = { action: 'agent.role_changed', ...changes };
  return administer(context, organization, email, entry, (tx, agent) =>
    saveAgent(tx, agent, changes),
  );
}

export async function resetPassword(context, organization, email, password) {
  const { email: address } = await agentByEmail(context.store.read(organization.id), email);
  const { temporaryPassword, stored } = await choosePassword(context, address, password);
  const reset = await administerAndSignOut(
    context,
    organization,
    address,
    'agent.password_reset',
    (tx, agent) => saveAgent(tx, agent, stored),
  );
  await clearFailedAttempts(context, organization.code, address);
  return { ...reset, temporaryPassword };
}

export async function resetTwoStep(context, organization, email) {
  const action = 'two_step.reset';
  const reset = await administerAndSignOut(context, organization, email, action, clearTwoStep);
  await clearFailedAttempts(context, organization.code, reset.email);
  return reset;
}

export const signOutEverywhere = (context, organization, email) =>
  administerAndSignOut(context, organization, email, 'sign_out.everywhere', (_, agent) => agent);

export async function unlockAgent(context, organization, email) {
  const entry = { action: 'agent.unlocked' };
  const unlocked = await administer(context, organization, email, entry, (_, agent) => agent);
  await clearFailedAttempts(context, organization.code, unlocked.email);
  return unlocked;
}

/** Ends the agent's sign-ins and hands their open chats back. History and points stay. */
export const disableAgent = (context, organization, email) =>
  administerAndSignOut(context, organization, email, 'agent.disabled', async (tx, agent) => {
    const disabled = await saveAgent(tx, agent, { disabledAt: tx.now });
    await releaseChatsOf(tx, agent.id);
    return disabled;
  });

export const enableAgent = (context, organization, email) =>
  administer(context, organization, email, { action: 'agent.enabled' }, (tx, agent) =>
    saveAgent(tx, agent, { disabledAt: null }),
  );

/** The team, with what only the administrator sees of each account. */
export async function reviewAgents(context, organization) {
  const { agents, signIns } = context.store.read(organization.id);
  const review = async (agent) => {
    const devices = (await signIns.liveOf(agent.id)).map(signIns.view);
    return {
      ...agents.view(agent),
      twoStep: Boolean(agent.twoStepOn),
      hasTemporaryPassword: Boolean(agent.mustChangePassword),
      locked: await isLocked(context, organization.code, agent.email),
      devices,
    };
  };
  return { items: await Promise.all((await agents.list()).map(review)), nextCursor: null };
}
