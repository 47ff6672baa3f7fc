import { addOrganization } from '../../services/organizations.js';
import { adminCommand, administer } from '../admin.js';

export default function orgCommands(program) {
  const org = program.command('org').description('Manage organizations');

  adminCommand(
    org,
    'add <code>',
    'Add an organization; its agents sign in with the code',
    'org add lotus --name "Lotus Tea" --country VN --timezone Asia/Ho_Chi_Minh --currency VND',
  )
    .requiredOption('--name <name>', "the business's name")
    .requiredOption('--country <code>', 'for phone numbers typed without a +, such as VN')
    .requiredOption(
      '--timezone <zone>',
      "where the Board's months are cut, such as Asia/Ho_Chi_Minh",
    )
    .requiredOption('--currency <code>', 'of orders and deals, such as USD')
    .action(
      administer(
        (context, code, options) => addOrganization(context, { ...options, code }),
        ({ name, code, country, timezone, currency }) =>
          `Added ${name} with the code ${code} (${country}, ${timezone}, ${currency})`,
      ),
    );
}
