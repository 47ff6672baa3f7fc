import { maySetAway } from '../../../rules/permissions.js';
import { forbidden, found, invalid, notFound } from '../../core/errors.js';
import { saveAgent, hashNewPassword } from './agents.js';
import { confirmPassword, isPasswordOf } from '../auth/signIn.js';
import {
  ownAccountTransaction,
  describeAgent,
  endSignIn,
  endSignInsOf,
  prolong,
} from '../auth/sessions.js';

export async function describeMe({ store }, me) {
  const { agent, organization } = await describeAgent(store.read(me.orgId), me);
  return { ...agent, organization };
}

export const rename = (context, me, displayName) =>
  ownAccountTransaction(context, me, async (tx, agent) => {
    await tx.audit.add('agent.renamed', agent.id, { from: agent.displayName, to: displayName });
    return tx.agents.view(await saveAgent(tx, agent, { displayName }));
  });

/** Replaces the password and ends the agent's other sign-ins. */
export async function changePassword(context, me, { password, newPassword, clientId = null }) {
  // A temporary password was given minutes ago, to open this sign-in.
  if (!me.mustChangePassword) await confirmPassword(context, me, password);
  if (await isPasswordOf(me, newPassword)) {
    throw invalid('password_unchanged', { field: 'newPassword' });
  }
  const passwordHash = await hashNewPassword(newPassword, me.email);

  return ownAccountTransaction(context, me, async (tx, agent, signIn) => {
    const changed = await tx.agents.update(agent, { passwordHash, mustChangePassword: 0 });
    await endSignInsOf(tx, agent.id, signIn.id);
    await tx.audit.add('agent.password_changed', agent.id);
    return prolong(tx, signIn, changed, { passwordChangeId: clientId });
  });
}

/** Tells a device that missed the answer which of its changes of password was made. */
export const lastPasswordChange = async ({ store }, me) => ({
  clientId: (await store.read(me.orgId).signIns.get(me.signInId)).passwordChangeId,
});

export async function listDevices({ store }, me) {
  const { signIns } = store.read(me.orgId);
  const items = (await signIns.liveOf(me.id))
    .map((signIn) => ({ ...signIns.view(signIn), isCurrent: signIn.id === me.signInId }))
    .sort((a, b) => b.isCurrent - a.isCurrent);
  return { items, nextCursor: null };
}

export const signOutDevice = (context, me, signInId) =>
  ownAccountTransaction(context, me, async (tx) => {
    const signIn = await tx.signIns.get(signInId);
    if (signIn?.agentId !== me.id) throw notFound();
    if (await endSignIn(tx, signInId)) {
      await tx.audit.add('sign_out.remote', me.id, { deviceName: signIn.deviceName });
    }
  });

export const signOutOtherDevices = (context, me) =>
  ownAccountTransaction(context, me, async (tx) => {
    const devices = await endSignInsOf(tx, me.id, me.signInId);
    await tx.audit.add('sign_out.remote', me.id, { devices });
  });

/** An agent who is away keeps their open chats, but gets no new or reopened ones. */
export function setAway({ store }, me, away, agentId = me.id) {
  if (!maySetAway(me, agentId)) throw forbidden('leads_only');
  return store.transaction(me.orgId, async (tx) => {
    const agent = found(await tx.agents.get(agentId));
    return tx.agents.view(await saveAgent(tx, agent, { away: Number(away) }));
  });
}
