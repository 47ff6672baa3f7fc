import { channelLimits } from '../../rules/channels.js';
import { channels } from '../channels/index.js';
import { SetupError } from '../core/errors.js';
import { digest, randomToken, sameSecret } from '../core/secrets.js';
import { enrol, publicUrlFor, runForAdministrator } from './enrolling.js';
import { openLine } from './lines.js';

const LINK_MS = 24 * 3_600_000;

/** Where the platform sends the owner back. TikTok wants the closing slash. */
export const redirectUrlOf = (context, account) =>
  `${publicUrlFor(context, account)}/consent/${account.kind}/`;

/** A link for the account's owner. It works once, and replaces any earlier one. */
export async function offerConsent(context, account) {
  const { consentUrl } = channels[account.kind];
  if (!consentUrl) {
    const { label } = channelLimits[account.kind];
    throw new SetupError(`${label} has no consent link; give a new token with "channel update"`);
  }
  const redirectUrl = redirectUrlOf(context, account);
  const state = `${account.id}.${randomToken()}`;
  await context.store.change(account.orgId, ({ channelAccounts, now }) =>
    channelAccounts.update(account.id, {
      consentDigest: digest(state),
      consentEndsAt: now + LINK_MS,
    }),
  );
  return { url: consentUrl(account.settings, { redirectUrl, state }), redirectUrl };
}

/** The owner's return from the platform. Resolves to the account, now connected. */
export async function finishConsent(context, kind, { state = '', code }) {
  const held = await context.store.installation().channelAccounts.get(kind, state.split('.')[0]);
  const isOffered = held?.consentDigest && sameSecret(digest(state), held.consentDigest);
  if (!isOffered || held.consentEndsAt < context.clock())
    throw new SetupError('This link was used or has expired. Ask your administrator for a new one');
  if (!code) throw new SetupError('Access was not given. Open the link again to allow it');

  const redirectUrl = redirectUrlOf(context, held);
  const { tokens, lastsMs } = await runForAdministrator(
    kind,
    openLine(context, kind, held.settings),
    (line) => channels[kind].redeem(line, { code, redirectUrl }),
  );
  const settings = { ...held.settings, ...tokens };
  const wanted = { kind, name: held.name, settings, held, lastsMs, check: true };
  return (await enrol(context, held.orgId, wanted)).account;
}
