// What an administrator does to an agent's account, which the input names by its `id`.
import { newAgent, role } from '../../../rules/admin.js';
import { mayAdminister } from '../../../rules/permissions.js';
import { conflict, found, invalid, parse } from '../../core/errors.js';
import { choosePassword, saveAgent } from '../agents/agents.js';
import { endSignInsOf } from '../auth/sessions.js';
import { clearFailedAttempts, isLocked } from '../auth/throttle.js';
import { clearTwoStep } from '../auth/twoStep.js';
import { releaseChatsOf } from '../conversations/assignment.js';
import { handOverTasks } from '../followUps/handOver.js';
import {
  administratorTransaction,
  requireAdministrator,
  requireRecentPassword,
} from '../shared/actors.js';

/** Runs `work`, which gives the agent as they now stand, and records it as `action`. */
async function administer(context, actor, id, { action, ...details }, work) {
  requireRecentPassword(context, actor);
  return administratorTransaction(context, actor, async (tx) => {
    const agent = await work(tx, found(await tx.agents.get(id)));
    await tx.audit.addAbout(agent, action, details, actor.id);
    return tx.agents.view(agent);
  });
}

/** The same, ending every sign-in of the agent. */
const administerAndSignOut = (context, actor, id, entry, work) =>
  administer(context, actor, id, entry, async (tx, agent) => {
    await endSignInsOf(tx, agent.id);
    return work(tx, agent);
  });

const unchanged = (_tx, agent) => agent;

async function unlocked(context, agent) {
  const { code } = await context.store.read(agent.orgId).organization.get();
  await clearFailedAttempts(context, code, agent.email);
  return agent;
}

async function keepAnAdministrator({ agents }, leaving) {
  const inCharge = (await agents.list()).filter(
    (agent) => mayAdminister(agent) && agent.disabledAt === null,
  );
  if (inCharge.length === 1 && inCharge[0].id === leaving.id) throw conflict('last_administrator');
}

export async function addAgent(context, actor, { password, ...input }) {
  requireRecentPassword(context, actor);
  const { name: displayName, ...fields } = parse(newAgent, input);
  const { email } = fields;
  const { temporaryPassword, stored } = await choosePassword(context, email, password);

  return administratorTransaction(context, actor, async ({ agents, audit, events }) => {
    if (await agents.byEmail(email)) throw conflict('agent_exists', { email });
    const agent = agents.view(await agents.add({ ...fields, displayName, ...stored }));
    await audit.addAbout(agent, 'agent.added', { role: agent.role }, actor.id);
    events.add('agent.updated', agent);
    return { ...agent, temporaryPassword };
  });
}

export function setRole(context, actor, input) {
  const changes = { role: parse(role, input.role) };
  const entry = { action: 'agent.role_changed', ...changes };
  return administer(context, actor, input.id, entry, (tx, agent) => saveAgent(tx, agent, changes));
}

export function setAdministrator(context, actor, { id, isAdmin }) {
  const entry = { action: isAdmin ? 'agent.admin_given' : 'agent.admin_taken' };
  return administer(context, actor, id, entry, async (tx, agent) => {
    if (!isAdmin) await keepAnAdministrator(tx, agent);
    return saveAgent(tx, agent, { isAdmin: Number(isAdmin) });
  });
}

export async function resetPassword(context, actor, { id, password }) {
  requireRecentPassword(context, actor);
  const { email } = found(await context.store.read(actor.orgId).agents.get(id));
  const { temporaryPassword, stored } = await choosePassword(context, email, password);
  const entry = { action: 'agent.password_reset' };
  const reset = await administerAndSignOut(context, actor, id, entry, (tx, agent) =>
    saveAgent(tx, agent, stored),
  );
  return { ...(await unlocked(context, reset)), temporaryPassword };
}

export async function resetTwoStep(context, actor, { id }) {
  const entry = { action: 'two_step.reset' };
  return unlocked(context, await administerAndSignOut(context, actor, id, entry, clearTwoStep));
}

export const signOutEverywhere = (context, actor, { id }) =>
  administerAndSignOut(context, actor, id, { action: 'sign_out.everywhere' }, unchanged);

export const unlockAgent = async (context, actor, { id }) =>
  unlocked(context, await administer(context, actor, id, { action: 'agent.unlocked' }, unchanged));

async function checkHeir({ agents }, leaver, heirId) {
  if (heirId === leaver.id) throw invalid('heir_is_leaver', { field: 'heirId' });
  if (found(await agents.get(heirId)).disabledAt !== null) throw invalid('assignee_disabled');
}

/** Ends the agent's sign-ins and hands on their open chats and tasks. History and points stay. */
export const disableAgent = (context, actor, { id, heirId = null }) =>
  administerAndSignOut(context, actor, id, { action: 'agent.disabled' }, async (tx, agent) => {
    await keepAnAdministrator(tx, agent);
    if (heirId) await checkHeir(tx, agent, heirId);
    const disabled = await saveAgent(tx, agent, { disabledAt: tx.now });
    await releaseChatsOf(tx, agent.id, heirId, actor.id);
    await handOverTasks(tx, agent.id, heirId);
    return disabled;
  });

export const enableAgent = (context, actor, { id }) =>
  administer(context, actor, id, { action: 'agent.enabled' }, (tx, agent) =>
    saveAgent(tx, agent, { disabledAt: null }),
  );

/** The team, with what only an administrator sees of each account. */
export async function reviewAgents(context, actor) {
  requireAdministrator(actor);
  const { agents, organization, signIns } = context.store.read(actor.orgId);
  const { code } = await organization.get();
  const review = async (agent) => ({
    ...agents.view(agent),
    twoStep: Boolean(agent.twoStepOn),
    hasTemporaryPassword: Boolean(agent.mustChangePassword),
    locked: await isLocked(context, code, agent.email),
    devices: (await signIns.liveOf(agent.id)).map(signIns.view),
  });
  return { items: await Promise.all((await agents.list()).map(review)), nextCursor: null };
}
