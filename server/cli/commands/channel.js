import { Argument } from 'commander';
import { channelKinds } from '../../../rules/channels.js';
import { adminCommand, inOrganization } from '../admin.js';
import { askSettings, readGivenSettings } from '../channel/settings.js';
import {
  consentSteps,
  describeChange,
  describeList,
  describeOwner,
  describeOwners,
  titleOf,
} from '../channel/wording.js';

// Loaded on use, since the channels would slow every other command's start.
const accounts = () => import('../../services/channelAccounts/accounts.js');
const admin = () => import('../../services/admin/channels.js');
const owners = () => import('../../services/admin/businessOwners.js');

const SETTINGS = [
  '--settings <file>',
  'JSON settings; - reads standard input. Without it, you are asked',
];
const NO_CHECK = ['--no-check', 'do not call the platform'];

const accountOf = async (context, { orgId }, given) =>
  (await accounts()).findAccount(context, orgId, given);

const settingsOf = async (kind, file, existing) =>
  file ? readGivenSettings(file) : askSettings((await accounts()).questionsFor(kind), existing);

async function add(context, actor, kind, { name, settings: file, check }) {
  const settings = await settingsOf(kind, file);
  return (await admin()).connectChannel(context, actor, { kind, name, settings, check });
}

const list = async (context, { orgId }) => (await accounts()).listAccounts(context, orgId);

async function checkAll(context, actor, given) {
  const id = given && (await accountOf(context, actor, given)).id;
  // The findings are printed below, so the log need not repeat them.
  context.log.level = 'error';
  const checked = await (await admin()).checkChannels(context, actor, { id });
  const ailing = checked.filter(({ problem }) => problem);
  if (ailing.length > 0) {
    const causes = ailing.map((account) => `${titleOf(account)}: ${account.problemDetail}`);
    console.error(`error: ${causes.join('; ').replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
  return checked;
}

async function update(context, actor, given, { name, settings: file, check }) {
  const { id, kind, settings: existing } = await accountOf(context, actor, given);
  const settings = name === undefined || file ? await settingsOf(kind, file, existing) : undefined;
  return (await admin()).updateChannel(context, actor, { id, name, settings, check });
}

async function consent(context, actor, given) {
  const { id } = await accountOf(context, actor, given);
  return (await admin()).offerChannelConsent(context, actor, { id });
}

async function remove(context, actor, given, { check }) {
  const { id } = await accountOf(context, actor, given);
  return (await admin()).removeChannel(context, actor, { id, check });
}

async function listOwners(context, actor, given) {
  const { id } = await accountOf(context, actor, given);
  return (await owners()).listBusinessOwners(context, actor, { id });
}

const approving = (approved) => async (context, actor, given, owner) => {
  const { id } = await accountOf(context, actor, given);
  return (await owners()).approveBusinessOwner(context, actor, { id, owner, approved });
};

export default function channelCommands(program) {
  const channel = program
    .command('channel')
    .description('Connect Messenger, Telegram, TikTok and WhatsApp')
    .addHelpText(
      'after',
      '\nAn account is given by its id, or by a name or kind that only one has.',
    );
  const command = (usage, description, example) =>
    adminCommand(channel, usage, description, `channel ${example}`);

  command('add <org>', 'Connect an account', 'add lotus telegram --name "Lotus Tea"')
    .addArgument(new Argument('<kind>').choices(channelKinds))
    .requiredOption('--name <name>', 'shown to the team')
    .option(...SETTINGS)
    .option(...NO_CHECK)
    .action(inOrganization(add, describeChange('Added')));

  command('list <org>', 'List accounts and their known problems', 'list lotus').action(
    inOrganization(list, describeList),
  );

  command(
    'check <org> [account]',
    'Check accounts with their platforms and subscribe them again',
    'check lotus',
  ).action(inOrganization(checkAll, describeList));

  command('update <org> <account>', 'Change a name or settings', 'update lotus messenger')
    .option('--name <name>', 'shown to the team')
    .option(...SETTINGS)
    .option(...NO_CHECK)
    .action(inOrganization(update, describeChange('Updated')));

  command(
    'consent <org> <account>',
    "Print a new link for a TikTok account's owner",
    'consent lotus tiktok',
  ).action(inOrganization(consent, consentSteps));

  command(
    'owners <org> <account>',
    'List those who attached a Telegram bot to their own account',
    'owners lotus telegram',
  ).action(inOrganization(listOwners, describeOwners));

  command(
    'approve <org> <account> <owner>',
    "Let such an owner's chats into the Inbox; give a user id or @username",
    'approve lotus telegram @lotustea',
  ).action(inOrganization(approving(true), describeOwner));

  command(
    'revoke <org> <account> <owner>',
    'Take that approval back; the chats so far stay',
    'revoke lotus telegram @lotustea',
  ).action(inOrganization(approving(false), describeOwner));

  command(
    'remove <org> <account>',
    'Disconnect an account; its history stays',
    'remove lotus tiktok',
  )
    .option(...NO_CHECK)
    .action(inOrganization(remove, describeChange('Removed')));
}
