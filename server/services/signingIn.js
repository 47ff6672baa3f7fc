import { forbidden, invalid, unauthorized } from '../core/errors.js';
import { passwordMatches } from '../core/passwords.js';
import { digest, randomToken } from '../core/secrets.js';

const DAY = 86_400_000;
export const IDLE_MS = 30 * DAY;
const LIFETIME_MS = 180 * DAY;

async function issueTokens({ signIns, now }, { accessTokenMs }, signInId, generation) {
  const [accessToken, refreshToken] = [randomToken(), randomToken()];
  await signIns.addTokens([
    {
      hash: digest(accessToken),
      signInId,
      kind: 'access',
      generation,
      expiresAt: now + accessTokenMs,
    },
    { hash: digest(refreshToken), signInId, kind: 'refresh', generation, expiresAt: now + IDLE_MS },
  ]);
  return { accessToken, refreshToken };
}

function stillAdmitted(holder, now) {
  if (!holder) throw unauthorized();
  if (holder.disabledAt !== null) throw forbidden('account_disabled');
  if (holder.endedAt !== null || holder.signInExpiresAt <= now) throw unauthorized();
  if (holder.tokenExpiresAt <= now) throw unauthorized();
  return holder;
}

async function holderOf({ store }, token, kind) {
  const { tokens, now } = store.installation();
  return stillAdmitted(
    typeof token === 'string' && (await tokens.holder(digest(token), kind)),
    now,
  );
}

/** Tells the sockets of sign-ins that have just been ended, in every process, to close. */
export function announceEnded({ events }, signIns) {
  for (const { id, agentId } of signIns) events.add('signIn.ended', { id }, { onlyFor: agentId });
}

export async function describeAgent({ agents, organization }, agent) {
  return { agent: agents.view(agent), organization: organization.view(await organization.get()) };
}

export async function signIn({ store, settings }, { orgCode, email, password }) {
  const organization = await store.installation().organizations.byCode(orgCode);
  const known = organization && (await store.read(organization.id).agents.byEmail(email));
  if (!(await passwordMatches(known?.passwordHash, password))) throw invalid('invalid_credentials');

  return store.change(organization.id, async (change) => {
    // The administrator may have acted while the password was being checked.
    const agent = await change.agents.get(known.id);
    if (agent.passwordHash !== known.passwordHash) throw invalid('invalid_credentials');
    if (agent.disabledAt !== null) throw forbidden('account_disabled');

    const { id } = await change.signIns.add(agent.id, change.now + LIFETIME_MS);
    await change.audit.add('sign_in', agent.id);
    return {
      ...(await issueTokens(change, settings, id, 0)),
      ...(await describeAgent(change, agent)),
    };
  });
}

/** The agent behind an access token, with `signInId`. Read anew each time, so revoking is instant. */
export const authenticate = (context, accessToken) => holderOf(context, accessToken, 'access');

/** The same for an open socket, which lasts as long as its sign-in does. */
export async function reauthenticate({ store }, signInId) {
  const { tokens, now } = store.installation();
  return stillAdmitted(await tokens.holderOfSignIn(signInId), now);
}

/**
 * Swaps a refresh token for a new pair. The old one works until its successor is first used, so a
 * lost answer signs nobody out; use after that means it was stolen, and ends the sign-in.
 */
export async function refresh(context, refreshToken) {
  const holder = await holderOf(context, refreshToken, 'refresh');

  const renewed = await context.store.change(holder.orgId, async (change) => {
    const { id, generation } = await change.signIns.get(holder.signInId);
    if (holder.generation < generation) {
      announceEnded(change, await change.signIns.end(id));
      return null;
    }
    await change.signIns.advance(id, holder.generation);
    const tokens = await issueTokens(change, context.settings, id, holder.generation + 1);
    return { ...tokens, ...(await describeAgent(change, holder)) };
  });
  if (!renewed) throw unauthorized();
  return renewed;
}

export const signOut = ({ store }, agent) =>
  store.change(agent.orgId, async (change) =>
    announceEnded(change, await change.signIns.end(agent.signInId)),
  );
