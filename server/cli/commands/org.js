import { SetupError } from '../../core/errors.js';
import {
  addOrganization,
  updateOrganization,
  listOrganizations,
  organizationByCode,
} from '../../services/admin/organizations.js';
import { commandLine } from '../../services/shared/actors.js';
import { adminCommand, administer } from '../admin.js';
import { askText } from '../asking.js';
import { asTable } from '../table.js';

const FIELDS = [
  ['--name <name>', "the business's name"],
  ['--country <code>', 'for phone numbers typed without a +, such as VN'],
  ['--timezone <zone>', "where the Board's months are cut, such as Asia/Ho_Chi_Minh"],
  ['--currency <code>', 'of orders and deals, such as USD'],
];
const CONFIRM_OPTION = [
  '--confirm <code>',
  "the organization's code again, in place of being asked",
];

/** Goes on only once the organization's code has been typed a second time. */
async function confirm({ code }, warning, given) {
  if (given === undefined && !process.stdin.isTTY) {
    throw new SetupError(`${warning} To go on, add: --confirm ${code}`);
  }
  const typed = given ?? (await askText(`${warning} Type "${code}" to go on:`));
  if (typed.trim().toLowerCase() !== code) {
    throw new SetupError(`"${typed}" is not "${code}"; nothing was changed`);
  }
}

async function change(context, code, options) {
  const organization = await organizationByCode(context, code);
  if (options.currency && options.currency.trim().toUpperCase() !== organization.currency) {
    const warning = `Amounts in ${organization.currency} are not converted: they keep their numbers.`;
    await confirm(organization, warning, options.confirm);
  }
  return updateOrganization(context, commandLine(organization), options);
}

async function remove(context, code, options) {
  const organization = await organizationByCode(context, code);
  const warning = `This deletes ${organization.name} with its agents, chats, customers and orders.`;
  await confirm(organization, warning, options.confirm);
  const { removeOrganization } = await import('../../services/admin/organizationRemoval.js');
  return removeOrganization(context, organization);
}

const describeAll = (organizations) =>
  asTable(
    ['CODE', 'NAME', 'COUNTRY', 'TIME ZONE', 'CURRENCY', 'TWO-STEP'],
    organizations.map(({ code, name, country, timezone, currency, requireTwoStep }) => [
      code,
      name,
      country,
      timezone,
      currency,
      requireTwoStep ? 'required' : 'optional',
    ]),
  );

export default function orgCommands(program) {
  const org = program.command('org').description('Manage organizations');

  const adding = adminCommand(
    org,
    'add <code>',
    'Add an organization; its agents sign in with the code',
    'org add lotus --name "Lotus Tea" --country VN --timezone Asia/Ho_Chi_Minh --currency VND',
  ).action(
    administer(
      (context, code, options) => addOrganization(context, { ...options, code }),
      ({ name, code, country, timezone, currency }) =>
        `Added ${name} with the code ${code} (${country}, ${timezone}, ${currency})`,
    ),
  );
  for (const field of FIELDS) adding.requiredOption(...field);

  adminCommand(org, 'list', 'List the organizations', 'org list').action(
    administer(listOrganizations, ({ items }) => describeAll(items)),
  );

  const changing = adminCommand(
    org,
    'change <code>',
    "Change an organization's settings",
    'org change lotus --require-two-step on',
  ).action(administer(change, (changed) => describeAll([changed])));
  for (const field of FIELDS) changing.option(...field);
  changing
    .option('--require-two-step <on|off>', 'on signs out the agents who have not set it up')
    .option(...CONFIRM_OPTION);

  adminCommand(org, 'remove <code>', 'Delete an organization and all it holds', 'org remove lotus')
    .option(...CONFIRM_OPTION)
    .action(administer(remove, ({ name, notes }) => [`Removed ${name}`, ...notes].join('\n')));
}
