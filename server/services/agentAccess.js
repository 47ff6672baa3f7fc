// What the administrator does to an agent's account. Each takes the organization and an e-mail.
import { parse } from '../core/errors.js';
import { agentByEmail, changeAgent, choosePassword, role } from './agents.js';
import { releaseChatsOf } from './assigning.js';
import { forgetMisses, isLocked } from './guessing.js';
import { endSignInsOf } from './signingIn.js';
import { clearTwoStep } from './twoStep.js';

/** Runs `work`, which gives the agent as they now stand, and records it as `action`. */
const administer = ({ store }, organization, email, { action, ...details }, work) =>
  store.change(organization.id, async (change) => {
    const agent = await work(change, await agentByEmail(change, email));
    await change.audit.addAbout(agent, action, details);
    return change.agents.view(agent);
  });

/** The same, ending every sign-in of the agent. */
const administerAndSignOut = (context, organization, email, action, work) =>
  administer(context, organization, email, { action }, async (change, agent) => {
    await endSignInsOf(change, agent.id);
    return work(change, agent);
  });

export function setRole(context, organization, email, given) {
  const changes = { role: parse(role, given) };
  const entry = { action: 'agent.role_changed', ...changes };
  return administer(context, organization, email, entry, (change, agent) =>
    changeAgent(change, agent, changes),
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
    (change, agent) => changeAgent(change, agent, stored),
  );
  await forgetMisses(context, organization.code, address);
  return { ...reset, temporaryPassword };
}

export async function resetTwoStep(context, organization, email) {
  const action = 'two_step.reset';
  const reset = await administerAndSignOut(context, organization, email, action, clearTwoStep);
  await forgetMisses(context, organization.code, reset.email);
  return reset;
}

export const signOutEverywhere = (context, organization, email) =>
  administerAndSignOut(context, organization, email, 'sign_out.everywhere', (_, agent) => agent);

export async function unlockAgent(context, organization, email) {
  const entry = { action: 'agent.unlocked' };
  const unlocked = await administer(context, organization, email, entry, (_, agent) => agent);
  await forgetMisses(context, organization.code, unlocked.email);
  return unlocked;
}

/** Ends the agent's sign-ins and hands their open chats back. History and points stay. */
export const disableAgent = (context, organization, email) =>
  administerAndSignOut(context, organization, email, 'agent.disabled', async (change, agent) => {
    const disabled = await changeAgent(change, agent, { disabledAt: change.now });
    await releaseChatsOf(change, agent.id);
    return disabled;
  });

export const enableAgent = (context, organization, email) =>
  administer(context, organization, email, { action: 'agent.enabled' }, (change, agent) =>
    changeAgent(change, agent, { disabledAt: null }),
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
