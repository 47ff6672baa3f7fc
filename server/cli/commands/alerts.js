import { adminCommand, inOrganization } from '../admin.js';
import { asTable } from '../table.js';

// Loaded on use, since the channels would slow every other command's start.
const accounts = () => import('../../services/channelAccounts/accounts.js');
const templates = () => import('../../services/notifications/alertTemplate.js');

async function template(context, actor, name, { account, dailyCap, none }) {
  const { id } = await (await accounts()).findAccount(context, actor.orgId, account);
  const { chooseAlertTemplate, describeAlertTemplate } = await templates();
  if (name === undefined && dailyCap === undefined && !none)
    return describeAlertTemplate(context, actor, { id });
  return chooseAlertTemplate(context, actor, { id, template: none ? null : name, dailyCap });
}

function describe({ template: name, dailyCap, sentToday, choices }) {
  const now = name
    ? `Outside the reply window, alerts use ${name}: at most ${dailyCap} a day, ${sentToday} so far today.`
    : 'No template is chosen, so alerts stop 24 hours after an agent last wrote to the number.';
  if (!choices) return now;
  if (choices.length === 0)
    return `${now}\nNo approved template fits. It takes text alone, with at most one blank, in its body.`;
  const rows = choices.map((one) => [
    one.name,
    one.languages.join(', '),
    one.text.replace(/\s+/g, ' '),
  ]);
  return `${now}\n\n${asTable(['TEMPLATE', 'LANGUAGES', 'TEXT'], rows)}`;
}

export default function alertCommands(program) {
  adminCommand(
    program.command('alerts').description("Manage alerts to agents' phones"),
    'template <org> [name]',
    'Choose the WhatsApp template for alerts; without a name, list those that fit',
    'alerts template lotus team_alert --daily-cap 50',
  )
    .option('--account <account>', 'its name or id, where there are several', 'whatsapp')
    .option('--daily-cap <count>', 'the most templates that the number sends in a day', (typed) =>
      typed.trim() === '' ? NaN : Number(typed),
    )
    .option('--none', 'stop sending templates')
    .action(inOrganization(template, describe));
}
