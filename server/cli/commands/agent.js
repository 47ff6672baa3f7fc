import * as access from '../../services/admin/agentAccounts.js';
import { addAgent } from '../../services/agents/agents.js';
import { organizationByCode } from '../../services/admin/organizations.js';
import { adminCommand, administer, standardInput } from '../admin.js';
import { askSecret } from '../asking.js';
import { asTable } from '../table.js';

const PASSWORD_OPTION = ['--password-stdin', 'read the password from standard input'];
const WHO = 'lotus mai@lotus.example';

/** The commands that take only an agent: their help, their service and what they print. */
const SWITCHES = {
  'reset-two-step': [
    'Turn off two-step sign-in for an agent who lost their authenticator, and sign them out',
    access.resetTwoStep,
    'Reset two-step sign-in for',
  ],
  unlock: ['Let an agent try again at once after wrong passwords', access.unlockAgent, 'Unlocked'],
  disable: [
    "Remove an agent's access, wipe their devices and release their open chats",
    access.disableAgent,
    'Disabled',
  ],
  enable: ['Let a disabled agent sign in again', access.enableAgent, 'Enabled'],
  'sign-out': ['Sign an agent out on every device', access.signOutEverywhere, 'Signed out'],
};

const inOrganization = (work, describe) =>
  administer(
    async (context, code, ...given) =>
      work(context, await organizationByCode(context, code), ...given),
    describe,
  );

function chosenPassword({ passwordStdin }) {
  if (!passwordStdin) return undefined;
  return process.stdin.isTTY ? askSecret('Password:') : standardInput();
}

const withPassword = (line, { temporaryPassword }) =>
  temporaryPassword ? `${line}\nTemporary password: ${temporaryPassword}` : line;

function stateOf({ disabled, locked, hasTemporaryPassword }) {
  if (disabled) return 'disabled';
  if (locked) return 'locked';
  return hasTemporaryPassword ? 'temporary password' : 'active';
}

const describeTeam = ({ items }) =>
  asTable(
    ['E-MAIL', 'NAME', 'ROLE', 'STATE', 'TWO-STEP', 'DEVICES'],
    items.map((agent) => [
      agent.email,
      agent.displayName,
      agent.role,
      stateOf(agent),
      agent.twoStep ? 'on' : 'off',
      agent.devices.length,
    ]),
  );

export default function agentCommands(program) {
  const agent = program.command('agent').description("Manage agents' accounts");

  adminCommand(agent, 'add <org> <email>', 'Add an agent', `agent add ${WHO} --name Mai`)
    .requiredOption('--name <name>', 'shown to the team')
    .option('--role <role>', 'agent or lead', 'agent')
    .option(...PASSWORD_OPTION)
    .action(
      inOrganization(
        async (context, { id }, email, options) =>
          addAgent(context, id, {
            email,
            displayName: options.name,
            role: options.role,
            password: await chosenPassword(options),
          }),
        (added) =>
          withPassword(`Added ${added.displayName} <${added.email}> as ${added.role}`, added),
      ),
    );

  adminCommand(agent, 'list <org>', "List an organization's agents", 'agent list lotus').action(
    inOrganization(access.reviewAgents, describeTeam),
  );

  adminCommand(
    agent,
    'role <org> <email> <role>',
    "Set an agent's role: agent or lead",
    `agent role ${WHO} lead`,
  ).action(
    inOrganization(access.setRole, ({ email, role }) => `${email} now has the role ${role}`),
  );

  adminCommand(
    agent,
    'reset-password <org> <email>',
    "Replace an agent's password and end their sign-ins",
    `agent reset-password ${WHO}`,
  )
    .option(...PASSWORD_OPTION)
    .action(
      inOrganization(
        async (context, organization, email, options) =>
          access.resetPassword(context, organization, email, await chosenPassword(options)),
        (reset) => withPassword(`Reset the password of ${reset.email}`, reset),
      ),
    );

  for (const [name, [help, work, done]] of Object.entries(SWITCHES)) {
    adminCommand(agent, `${name} <org> <email>`, help, `agent ${name} ${WHO}`).action(
      inOrganization(work, ({ email }) => `${done} ${email}`),
    );
  }
}
