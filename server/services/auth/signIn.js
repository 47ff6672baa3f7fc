import { forbidden, invalid } from '../../core/errors.js';
import { passwordMatches } from '../../core/passwords.js';
import { digest, randomToken } from '../../core/secrets.js';
import { throttled, counterOf } from './throttle.js';
import { codeIsRight, spendCode } from './oneTimeCodes.js';
import { beginSignIn } from './sessions.js';

export function isPasswordOf(agent, typed) {
  // A temporary password has no capitals or spaces; those come from copying it out of a message.
  const password = agent?.mustChangePassword ? typed.trim().toLowerCase() : typed;
  return passwordMatches(agent?.passwordHash, password);
}

const opensAccount = ({ settings }, agent, typed) =>
  settings.isStandIn ? Boolean(agent) : isPasswordOf(agent, typed);

/** What is told only to someone who has the right password. */
function obstacleOf(agent, code, now) {
  if (agent.disabledAt !== null) return forbidden('account_disabled');
  if (agent.mustChangePassword && agent.temporaryPasswordUntil <= now) {
    return invalid('temporary_password_expired');
  }
  return agent.twoStepOn && !code ? invalid('two_step_required') : null;
}

/** Makes the same queries whatever exists, so that timing does not tell what does. */
async function lookUp({ store }, orgCode, email, deviceHash) {
  const organization = await store.installation().organizations.byCode(orgCode);
  const { agents, knownDevices } = store.read(organization?.id ?? '');
  const known = await agents.byEmail(email);
  return { known, isOwnDevice: await knownDevices.has(known?.id ?? '', deviceHash) };
}

/**
 * `deviceKey` is what an earlier sign-in gave this device; a new one gets its own in the answer.
 * `checkStranger` may refuse a device that the agent has not used before.
 */
export async function signIn(context, form, checkStranger) {
  const { store, settings } = context;
  const { orgCode, email, password, code } = form;
  const origin = { deviceName: form.deviceName ?? null, address: form.address ?? null };
  const deviceKey = form.deviceKey || randomToken();
  const deviceHash = digest(deviceKey);
  const { known, isOwnDevice } = await lookUp(context, orgCode, email, deviceHash);
  const counter = counterOf(context, orgCode, email, isOwnDevice ? deviceHash : undefined);
  if (!isOwnDevice) await checkStranger?.();

  await throttled(context, { counter, agent: known, origin }, async () => {
    if (!(await opensAccount(context, known, password))) {
      return { failure: invalid('invalid_credentials') };
    }
    const halt = obstacleOf(known, code, context.clock());
    if (halt || !known.twoStepOn) return { halt };
    const isRight = await codeIsRight(store.read(known.orgId), known, code);
    return isRight ? null : { failure: invalid('two_step_invalid', { field: 'code' }) };
  });

  return store.transaction(known.orgId, async (tx) => {
    // The administrator may have acted while the password was being checked.
    const agent = await tx.agents.get(known.id);
    if (agent?.passwordHash !== known.passwordHash) throw invalid('invalid_credentials');
    const obstacle = obstacleOf(agent, code, tx.now);
    if (obstacle) throw obstacle;

    const admitted = agent.twoStepOn ? await spendCode(tx, agent, code) : agent;
    await tx.knownDevices.remember(agent.id, deviceHash);
    return { ...(await beginSignIn(tx, settings, admitted, origin)), deviceKey };
  });
}

/** Asks a signed-in agent for their password again, before something that guards the account. */
export async function confirmPassword(context, me, password) {
  if (!password) throw invalid('password_required', { field: 'password' });
  const { code } = await context.store.read(me.orgId).organization.get();
  const counter = counterOf(context, code, me.email, me.signInId);
  await throttled(context, { counter, agent: me }, async () =>
    (await opensAccount(context, me, password))
      ? null
      : { failure: invalid('password_wrong', { field: 'password' }) },
  );
  await context.store.transaction(me.orgId, ({ signIns, now }) =>
    signIns.update(me.signInId, { passwordAt: now }),
  );
}
