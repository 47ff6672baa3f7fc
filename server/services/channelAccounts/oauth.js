import { channelLimits } from '../../../rules/channels.js';
import { channels } from '../../channels/index.js';
import { conflict, invalid } from '../../core/errors.js';
import { digest, randomToken, sameSecret } from '../../core/secrets.js';
import { registerAccount, publicUrlFor, runForAdministrator } from './register.js';
import { openClient } from './client.js';

const LINK_MS = 24 * 3_600_000;

/** Where the platform sends the owner back. TikTok wants the closing slash. */
export const redirectUrlOf = (context, account) =>
  `${publicUrlFor(context, account)}/consent/${account.kind}/`;

/** A link for the account's owner. It works once, and replaces any earlier one. */
export async function offerConsent(context, account) {
  const { consentUrl } = channels[account.kind];
  if (!consentUrl)
    throw conflict('consent_not_offered', { platform: channelLimits[account.kind].label });
  const redirectUrl = redirectUrlOf(context, account);
  const state = `${account.id}.${randomToken()}`;
  await context.store.transaction(account.orgId, ({ channelAccounts, now }) =>
    channelAccounts.update(account.id, {
      consentDigest: digest(state),
      consentEndsAt: now + LINK_MS,
    }),
  );
  return { url: consentUrl(account.settings, { redirectUrl, state }), redirectUrl };
}

/** The owner's return from the platform. Resolves to the account, now connected. */
export async function finishConsent(context, kind, { state = '', code }) {
  const existing = await context.store
    .installation()
    .channelAccounts.get(kind, state.split('.')[0]);
  const isOffered = existing?.consentDigest && sameSecret(digest(state), existing.consentDigest);
  if (!isOffered || existing.consentEndsAt < context.clock()) throw invalid('consent_link_invalid');
  if (!code) throw invalid('consent_declined');

  const redirectUrl = redirectUrlOf(context, existing);
  const { tokens, lastsMs } = await runForAdministrator(
    kind,
    openClient(context, kind, existing.settings),
    (client) => channels[kind].redeem(client, { code, redirectUrl }),
  );
  const settings = { ...existing.settings, ...tokens };
  const wanted = { kind, name: existing.name, settings, existing, lastsMs, check: true };
  return (await registerAccount(context, existing.orgId, wanted)).account;
}
