import { addAgent, resetPassword } from '../../services/agents.js';
import { organizationByCode } from '../../services/organizations.js';
import { adminCommand, administer, standardInput } from '../admin.js';

const PASSWORD_OPTION = ['--password-stdin', 'read the password from standard input'];

const chosenPassword = ({ passwordStdin }) => (passwordStdin ? standardInput() : undefined);

const withPassword = (line, { temporaryPassword }) =>
  temporaryPassword ? `${line}\nTemporary password: ${temporaryPassword}` : line;

export default function agentCommands(program) {
  const agent = program.command('agent').description("Manage agents' accounts");

  adminCommand(
    agent,
    'add <org> <email>',
    'Add an agent',
    'agent add lotus mai@lotus.example --name Mai',
  )
    .requiredOption('--name <name>', 'shown to the team')
    .option('--role <role>', 'agent or lead', 'agent')
    .option(...PASSWORD_OPTION)
    .action(
      administer(
        async (context, code, email, options) =>
          addAgent(context, (await organizationByCode(context, code)).id, {
            email,
            displayName: options.name,
            role: options.role,
            password: await chosenPassword(options),
          }),
        (added) =>
          withPassword(`Added ${added.displayName} <${added.email}> as ${added.role}`, added),
      ),
    );

  adminCommand(
    agent,
    'reset-password <org> <email>',
    "Replace an agent's password and end their sign-ins",
    'agent reset-password lotus mai@lotus.example',
  )
    .option(...PASSWORD_OPTION)
    .action(
      administer(
        async (context, code, email, options) =>
          resetPassword(
            context,
            (await organizationByCode(context, code)).id,
            email,
            await chosenPassword(options),
          ),
        (reset) => withPassword(`Reset the password of ${reset.email}`, reset),
      ),
    );
}
