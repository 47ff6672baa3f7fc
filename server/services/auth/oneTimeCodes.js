import { bareCode } from '../../../rules/signIn.js';
import { invalid } from '../../core/errors.js';
import { randomPassword } from '../../core/passwords.js';

const RECOVERY_CODES = 10;

const otpauth = () => import('otpauth');

/** A new authenticator key, as text to type and as the address that a QR code holds. */
export async function newAuthenticatorKey(issuer, label) {
  const { TOTP } = await otpauth();
  const totp = new TOTP({ issuer: issuer.replaceAll(':', ' '), label });
  return { key: totp.secret.base32, uri: totp.toString() };
}

/** The 30-second period that an authenticator's code belongs to, if it is unused and about now. */
async function periodOf({ vault, now }, agent, code) {
  const { TOTP } = await otpauth();
  const totp = new TOTP({ secret: vault.open(agent.twoStepKey) });
  const afterCounter = agent.twoStepCounter;
  const drift = totp.validate({ token: code, timestamp: now, window: 1, afterCounter });
  return drift === null ? null : totp.counter({ timestamp: now }) + drift;
}

const isFromAuthenticator = (code) => /^\d{6}$/.test(code);

export const codeIsRight = async (scope, agent, code) =>
  isFromAuthenticator(code)
    ? (await periodOf(scope, agent, code)) !== null
    : scope.recoveryCodes.has(agent.id, code);

/** Uses a code up. Of two who bring the same one at once, the second is refused. */
export async function spendCode(tx, agent, code) {
  if (!(await codeIsRight(tx, agent, code))) throw invalid('two_step_invalid', { field: 'code' });
  if (isFromAuthenticator(code)) {
    return tx.agents.update(agent, { twoStepCounter: await periodOf(tx, agent, code) });
  }
  await tx.recoveryCodes.spend(agent.id, code);
  await tx.audit.add('two_step.recovery_code_used', agent.id);
  return agent;
}

/** Replaces the agent's recovery codes. Only their hashes are kept, so they are shown this once. */
export async function issueRecoveryCodes({ recoveryCodes }, agentId) {
  const codes = Array.from({ length: RECOVERY_CODES }, randomPassword);
  await recoveryCodes.removeAllOf(agentId);
  await recoveryCodes.add(agentId, codes.map(bareCode));
  return codes;
}
