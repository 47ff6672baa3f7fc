import { channelLimits } from '../../../rules/channels.js';

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');

export const titleOf = ({ kind, name }) => `${channelLimits[kind].label} "${name}"`;

function stateOf({ removed, problemDetail }) {
  return removed ? 'removed' : (problemDetail ?? 'no known problem');
}

const remarksOn = ({ warning, importing, historyFailure }) =>
  [
    warning && `Meta warns: ${warning}`,
    importing && `The server is bringing in recent conversations: ${importing.chats} so far`,
    historyFailure && `Past messages were not read. ${historyFailure}`,
  ].filter(Boolean);

export function describeOwner({ id, name, username, approved, mayReply }) {
  const who = [id, name, username && `@${username}`].filter(Boolean).join('  ');
  const attached = mayReply ? 'the bot may reply' : 'the bot is not attached, or may not reply';
  return `${who}: ${approved ? 'approved' : 'not approved'}; ${attached}`;
}

export const describeOwners = (owners) =>
  lines(owners.map(describeOwner)) || 'Nobody has attached this bot to their own account';

export const describeList = (accounts) =>
  lines(
    accounts.map((account) =>
      lines(
        `${account.id}  ${titleOf(account)}: ${stateOf(account)}`,
        [...remarksOn(account), ...(account.notes ?? [])].map((note) => `  ${note}`),
      ),
    ),
  ) || 'No accounts yet; connect one with "channel add"';

const dashboardSteps = ({ kind, webhookPath, dashboard: { callbackUrl, verifyToken, fields } }) => [
  `\nIn Meta's App Dashboard, under the webhook settings of ${channelLimits[kind].label}, enter:`,
  `  Callback URL    ${callbackUrl ?? `https://YOUR-SERVER${webhookPath}`}`,
  `  Verify token    ${verifyToken ?? "the verifyToken of this account's settings"}`,
  `  Webhook fields  ${fields.join(', ')}`,
  'The server must be running when you save. An app that points at this server already needs no change.',
  !callbackUrl?.startsWith('https:') &&
    'PUBLIC_URL is not an https:// address. No message arrives until Meta can reach the server at one.',
];

export const consentSteps = ({ url, redirectUrl }) =>
  lines(
    `The TikTok app must have this redirect URL:\n  ${redirectUrl}`,
    `With the server running, have the account's owner open this link within 24 hours:\n  ${url}`,
  );

export const describeChange = (verb) => (account) =>
  lines(
    `${verb} ${titleOf(account)} (${account.id})`,
    account.notes,
    remarksOn(account),
    verb === 'Added' && `Webhook path: ${account.webhookPath}`,
    account.dashboard && dashboardSteps(account),
    account.consent && `\n${consentSteps(account.consent)}`,
    account.removed && 'Its conversations stay, and go on if the account is added again.',
  );
