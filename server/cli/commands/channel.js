import { readFile } from 'node:fs/promises';
import { Argument } from 'commander';
import { channelKinds } from '../../../rules/channels.js';
import { SetupError } from '../../core/errors.js';
import { organizationByCode } from '../../services/organizations.js';
import { adminCommand, administer, standardInput } from '../admin.js';

async function settingsFrom(file) {
  const json =
    file === '-' ? await standardInput() : new TextDecoder().decode(await readFile(file));
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own message quotes the text, which holds secrets.
    throw new SetupError('The settings are not valid JSON');
  }
}

export default function channelCommands(program) {
  const channel = program
    .command('channel')
    .description('Connect Messenger, Telegram, TikTok and WhatsApp');

  adminCommand(
    channel,
    'add <org>',
    'Connect an account',
    'channel add lotus telegram --name Bot --settings bot.json',
  )
    .addArgument(new Argument('<kind>').choices(channelKinds))
    .requiredOption('--name <name>', 'shown to the team')
    .requiredOption('--settings <file>', 'JSON settings; - reads standard input')
    .option('--no-check', 'do not call the platform')
    .action(
      administer(
        async (context, code, kind, { name, settings, check }) => {
          const { addAccount } = await import('../../services/channelAccounts.js');
          const { id } = await organizationByCode(context, code);
          return addAccount(context, id, {
            kind,
            name,
            check,
            settings: await settingsFrom(settings),
          });
        },
        ({ id, webhookPath }) => `Added the account ${id}\nWebhook path: ${webhookPath}`,
      ),
    );
}
