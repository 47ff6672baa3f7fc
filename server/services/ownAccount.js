import { invalid, notFound } from '../core/errors.js';
import { changeAgent, hashNewPassword } from './agents.js';
import { confirmPassword, isPasswordOf } from './credentials.js';
import { changeOwnAccount, describeAgent, endSignIn, endSignInsOf, prolong } from './signingIn.js';

export async function describeMe({ store }, me) {
  const { agent, organization } = await describeAgent(store.read(me.orgId), me);
  return { ...agent, organization };
}

export const rename = (context, me, displayName) =>
  changeOwnAccount(context, me, async (change, agent) => {
    await change.audit.add('agent.renamed', agent.id, { from: agent.displayName, to: displayName });
    return change.agents.view(await changeAgent(change, agent, { displayName }));
  });

/** Replaces the password and ends the agent's other sign-ins. */
export async function changePassword(context, me, { password, newPassword }) {
  // A temporary password was given minutes ago, to open this sign-in.
  if (!me.mustChangePassword) await confirmPassword(context, me, password);
  if (await isPasswordOf(me, newPassword)) {
    throw invalid('password_unchanged', { field: 'newPassword' });
  }
  const passwordHash = await hashNewPassword(newPassword, me.email);

  return changeOwnAccount(context, me, async (change, agent, signIn) => {
    const changed = await change.agents.update(agent, { passwordHash, mustChangePassword: 0 });
    await endSignInsOf(change, agent.id, signIn.id);
    await change.audit.add('agent.password_changed', agent.id);
    return prolong(change, signIn, changed);
  });
}

export async function listDevices({ store }, me) {
  const { signIns } = store.read(me.orgId);
  const items = (await signIns.liveOf(me.id))
    .map((signIn) => ({ ...signIns.view(signIn), isCurrent: signIn.id === me.signInId }))
    .sort((a, b) => b.isCurrent - a.isCurrent);
  return { items, nextCursor: null };
}

export const signOutDevice = (context, me, signInId) =>
  changeOwnAccount(context, me, async (change) => {
    const signIn = await change.signIns.get(signInId);
    if (signIn?.agentId !== me.id) throw notFound();
    if (await endSignIn(change, signInId)) {
      await change.audit.add('sign_out.remote', me.id, { deviceName: signIn.deviceName });
    }
  });

export const signOutOtherDevices = (context, me) =>
  changeOwnAccount(context, me, async (change) => {
    const devices = await endSignInsOf(change, me.id, me.signInId);
    await change.audit.add('sign_out.remote', me.id, { devices });
  });
