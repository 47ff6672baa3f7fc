import { conflict, forbidden } from '../../core/errors.js';
import { confirmPassword } from './signIn.js';
import { issueRecoveryCodes, newAuthenticatorKey, spendCode } from './oneTimeCodes.js';
import { ownAccountTransaction, endSignInsOf, nextStepOf, prolong } from './sessions.js';

export const describeTwoStep = async ({ store }, me) => ({
  isOn: Boolean(me.twoStepOn),
  isRequired: Boolean(me.requireTwoStep),
  recoveryCodesLeft: await store.read(me.orgId).recoveryCodes.count(me.id),
});

/** Gives a key for an authenticator app. Nothing changes until a code from it is confirmed. */
export async function startTwoStep(context, me, password) {
  // An agent who is made to set it up has only just given their password.
  if (nextStepOf(me) !== 'twoStep') await confirmPassword(context, me, password);
  const { name } = await context.store.read(me.orgId).organization.get();
  const made = await newAuthenticatorKey(`Team Inbox (${name})`, me.email);

  await ownAccountTransaction(context, me, ({ agents, vault }, agent) => {
    if (agent.twoStepOn) throw conflict('two_step_already_on');
    return agents.update(agent, { twoStepKey: vault.seal(made.key), twoStepCounter: 0 });
  });
  return made;
}

/** Turns it on, and ends the other sign-ins, which were made without a code. */
export const confirmTwoStep = (context, me, code) =>
  ownAccountTransaction(context, me, async (tx, agent, signIn) => {
    if (agent.twoStepOn) throw conflict('two_step_already_on');
    if (!agent.twoStepKey) throw conflict('two_step_not_on');

    const guarded = await tx.agents.update(await spendCode(tx, agent, code), {
      twoStepOn: 1,
    });
    await endSignInsOf(tx, agent.id, signIn.id);
    await tx.audit.add('two_step.turned_on', agent.id);
    return {
      recoveryCodes: await issueRecoveryCodes(tx, agent.id),
      ...(await prolong(tx, signIn, guarded)),
    };
  });

export async function renewRecoveryCodes(context, me, password) {
  await confirmPassword(context, me, password);
  return ownAccountTransaction(context, me, async (tx, agent) => {
    if (!agent.twoStepOn) throw conflict('two_step_not_on');
    await tx.audit.add('two_step.recovery_codes_renewed', agent.id);
    return { recoveryCodes: await issueRecoveryCodes(tx, agent.id) };
  });
}

export async function clearTwoStep({ agents, recoveryCodes }, agent) {
  await recoveryCodes.removeAllOf(agent.id);
  return agents.update(agent, { twoStepOn: 0, twoStepKey: null });
}

export async function turnOffTwoStep(context, me, password) {
  await confirmPassword(context, me, password);
  await ownAccountTransaction(context, me, async (tx, agent) => {
    if ((await tx.organization.get()).requireTwoStep) throw forbidden('two_step_enforced');
    await clearTwoStep(tx, agent);
    await tx.audit.add('two_step.turned_off', agent.id);
  });
}
