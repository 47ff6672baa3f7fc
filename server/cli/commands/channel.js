import { Argument } from 'commander';
import { channelKinds } from '../../../rules/channels.js';
import { organizationByCode } from '../../services/admin/organizations.js';
import { adminCommand, administer } from '../admin.js';
import { askSettings, readGivenSettings } from '../channel/settings.js';
import { consentSteps, describeChange, describeList, titleOf } from '../channel/wording.js';

// Loaded on use, since the channels would slow every other command's start.
const accounts = () => import('../../services/channelAccounts/accounts.js');

const SETTINGS = [
  '--settings <file>',
  'JSON settings; - reads standard input. Without it, you are asked',
];
const NO_CHECK = ['--no-check', 'do not call the platform'];

const orgIdOf = async (context, code) => (await organizationByCode(context, code)).id;

const accountOf = async (context, code, given) =>
  (await accounts()).findAccount(context, await orgIdOf(context, code), given);

const settingsOf = async (kind, file, existing) =>
  file ? readGivenSettings(file) : askSettings((await accounts()).questionsFor(kind), existing);

async function add(context, code, kind, { name, settings: file, check }) {
  const orgId = await orgIdOf(context, code);
  const settings = await settingsOf(kind, file);
  return (await accounts()).addAccount(context, orgId, { kind, name, settings, check });
}

const list = async (context, code) =>
  (await accounts()).listAccounts(context, await orgIdOf(context, code));

async function checkAll(context, code, given) {
  const { checkAccounts } = await import('../../services/channelAccounts/healthChecks.js');
  const only = given && (await accountOf(context, code, given));
  // The findings are printed below, so the log need not repeat them.
  context.log.level = 'error';
  const checked = await checkAccounts(context, await orgIdOf(context, code), only);
  const ailing = checked.filter(({ problem }) => problem);
  if (ailing.length > 0) {
    const causes = ailing.map((account) => `${titleOf(account)}: ${account.problemDetail}`);
    console.error(`error: ${causes.join('; ').replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
  return checked;
}

async function update(context, code, given, { name, settings: file, check }) {
  const { id, kind, settings: existing } = await accountOf(context, code, given);
  const settings = name === undefined || file ? await settingsOf(kind, file, existing) : undefined;
  // Read again, as tokens may have been renewed while the questions were answered.
  const account = await accountOf(context, code, id);
  return (await accounts()).updateAccount(context, account, { name, settings, check });
}

async function consent(context, code, given) {
  const { offerConsent } = await import('../../services/channelAccounts/oauth.js');
  return offerConsent(context, await accountOf(context, code, given));
}

const remove = async (context, code, given, options) =>
  (await accounts()).removeAccount(context, await accountOf(context, code, given), options);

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
    .action(administer(add, describeChange('Added')));

  command('list <org>', 'List accounts and their known problems', 'list lotus').action(
    administer(list, describeList),
  );

  command(
    'check <org> [account]',
    'Check accounts with their platforms and subscribe them again',
    'check lotus',
  ).action(administer(checkAll, describeList));

  command('update <org> <account>', 'Change a name or settings', 'update lotus messenger')
    .option('--name <name>', 'shown to the team')
    .option(...SETTINGS)
    .option(...NO_CHECK)
    .action(administer(update, describeChange('Updated')));

  command(
    'consent <org> <account>',
    "Print a new link for a TikTok account's owner",
    'consent lotus tiktok',
  ).action(administer(consent, consentSteps));

  command(
    'remove <org> <account>',
    'Disconnect an account; its history stays',
    'remove lotus tiktok',
  )
    .option(...NO_CHECK)
    .action(administer(remove, describeChange('Removed')));
}
