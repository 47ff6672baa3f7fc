import { forbidden, unauthorized } from '../../core/errors.js';
import { digest, randomToken } from '../../core/secrets.js';

const DAY = 86_400_000;
export const IDLE_MS = 30 * DAY;
const LIFETIME_MS = 180 * DAY;
const UNFINISHED_MS = 30 * 60_000;
// How long the other answers to one refresh token stay good, once one of them has been used.
const TWIN_GRACE_MS = 60_000;

const STEP_REFUSALS = { password: 'password_change_required', twoStep: 'two_step_setup_required' };

/** What an agent must do before a sign-in opens anything else: `password`, `twoStep` or null. */
export function nextStepOf(agent, { requireTwoStep } = agent) {
  if (agent.mustChangePassword) return 'password';
  return requireTwoStep && !agent.twoStepOn ? 'twoStep' : null;
}

export async function describeAgent({ agents, organization }, agent) {
  const row = await organization.get();
  return {
    agent: agents.view(agent),
    organization: organization.view(row),
    nextStep: nextStepOf(agent, row),
  };
}

/** Moves a sign-in's end on from now, as far as its lifetime and the agent's next step allow. */
export async function prolong(tx, { id, createdAt }, agent, changes) {
  const signInState = await describeAgent(tx, agent);
  const lifetimeMs = signInState.nextStep ? UNFINISHED_MS : LIFETIME_MS;
  const expiresAt = Math.min(tx.now + IDLE_MS, createdAt + lifetimeMs);
  await tx.signIns.update(id, { ...changes, expiresAt, renewedAt: tx.now });
  return signInState;
}

async function issueToken({ signIns, now }, signInId, kind, lastsMs, generation = 0) {
  const token = randomToken();
  await signIns.addToken({
    hash: digest(token),
    signInId,
    kind,
    generation,
    expiresAt: now + lastsMs,
  });
  return token;
}

const issuePair = async (tx, { accessTokenMs }, signInId, generation) => ({
  accessToken: await issueToken(tx, signInId, 'access', accessTokenMs),
  refreshToken: await issueToken(tx, signInId, 'refresh', IDLE_MS, generation),
});

/** `signOutKey` can only end the sign-in, so a device that signs out offline may keep it for later. */
export async function beginSignIn(tx, settings, agent, origin) {
  const signIn = await tx.signIns.add({
    ...origin,
    agentId: agent.id,
    expiresAt: tx.now,
    passwordAt: tx.now,
  });
  await tx.audit.add('sign_in', agent.id, origin);
  return {
    ...(await issuePair(tx, settings, signIn.id, 0)),
    signOutKey: await issueToken(tx, signIn.id, 'signOut', LIFETIME_MS),
    ...(await prolong(tx, signIn, agent)),
  };
}

const holderOf = ({ store }, token, kind) =>
  typeof token === 'string' && store.installation().tokens.holder(digest(token), kind);

function stillAdmitted(holder, now) {
  if (!holder) throw unauthorized();
  if (holder.disabledAt !== null) throw forbidden('account_disabled');
  if (holder.endedAt !== null || holder.signInExpiresAt <= now) throw unauthorized();
  if (holder.tokenExpiresAt <= now) throw unauthorized();
  return holder;
}

/**
 * The agent behind an access token, with `signInId`. Read anew each time, so revoking is instant.
 * An agent with a next step to take is let in only where the request `servesStep`.
 */
export async function authenticate(context, accessToken, servesStep) {
  const agent = stillAdmitted(await holderOf(context, accessToken, 'access'), context.clock());
  const step = nextStepOf(agent);
  if (step && !servesStep?.includes(step)) throw forbidden(STEP_REFUSALS[step]);
  return agent;
}

/** The same for an open socket, which lasts as long as its sign-in does. */
export async function reauthenticate({ store }, signInId) {
  const { tokens, now } = store.installation();
  return stillAdmitted(await tokens.holderOfSignIn(signInId), now);
}

/** A change to the caller's own account, refused if their sign-in ended while it was on its way. */
export const ownAccountTransaction = ({ store }, me, work) =>
  store.transaction(me.orgId, async (tx) => {
    const signIn = await tx.signIns.get(me.signInId);
    if (signIn?.endedAt !== null) throw unauthorized();
    return work(tx, await tx.agents.get(me.id), signIn);
  });

/** Tells the sockets of sign-ins that have just been ended, in every process, to close. */
function announceEnded({ events }, signIns) {
  for (const { id, agentId } of signIns) events.add('signIn.ended', { id }, { onlyFor: agentId });
  return signIns.length;
}

/** Ends an agent's sign-ins, but for the one that is kept, and tells how many there were. */
export const endSignInsOf = async (tx, agentId, keptId) =>
  announceEnded(tx, await tx.signIns.endAllOf(agentId, keptId));

export const endSignIn = async (tx, id) => announceEnded(tx, await tx.signIns.end(id));

function isReplayed(signIn, generation, hash, now) {
  if (generation !== signIn.generation) return generation < signIn.generation;
  return (signIn.rotatedBy ?? hash) !== hash && now - signIn.rotatedAt > TWIN_GRACE_MS;
}

/**
 * Swaps a refresh token for a new pair. The old one works until its successor is first used, so a
 * lost answer signs nobody out; use after that means it was stolen, and ends the sign-in.
 */
export async function refresh(context, refreshToken, address) {
  const holder = stillAdmitted(await holderOf(context, refreshToken, 'refresh'), context.clock());
  const { generation } = holder;
  const hash = digest(refreshToken);

  const renewed = await ownAccountTransaction(context, holder, async (tx, agent, signIn) => {
    if (isReplayed(signIn, generation, hash, tx.now)) {
      await endSignIn(tx, signIn.id);
      await tx.audit.addAbout(agent, 'sign_in.token_reused', { address });
      return null;
    }
    const rotation = generation > signIn.generation && {
      generation,
      rotatedBy: hash,
      rotatedAt: tx.now,
    };
    return {
      ...(await issuePair(tx, context.settings, signIn.id, generation + 1)),
      ...(await prolong(tx, signIn, agent, { ...rotation, address })),
    };
  });
  if (!renewed) throw unauthorized();
  return renewed;
}

export const signOut = ({ store }, agent) =>
  store.transaction(agent.orgId, async (tx) => {
    if (await endSignIn(tx, agent.signInId)) await tx.audit.add('sign_out', agent.id);
  });

/** Ends the sign-in that a token of `kind` belongs to, if there is one, and returns its id. */
export async function signOutBy(context, token, kind) {
  const holder = await holderOf(context, token, kind);
  if (holder) await signOut(context, holder);
  return holder?.signInId;
}

export const signInIdOf = async (context, refreshToken) =>
  (await holderOf(context, refreshToken, 'refresh'))?.signInId;
