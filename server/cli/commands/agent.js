import { Argument } from 'commander';
import * as access from '../../services/admin/agentAccounts.js';
import { agentByEmail } from '../../services/agents/agents.js';
import { adminCommand, inOrganization, standardInput } from '../admin.js';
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

/** An action on the agent with an e-mail. `inputOf` makes the service's input of what follows it. */
const onAgent = (service, describe, inputOf = () => ({})) =>
  inOrganization(async (context, actor, email, ...given) => {
    const { id } = await agentByEmail(context, actor.orgId, email);
    return service(context, actor, { id, ...(await inputOf(...given)) });
  }, describe);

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
      agent.isAdmin ? `${agent.role}, administrator` : agent.role,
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
        async (context, actor, email, options) =>
          access.addAgent(context, actor, {
            email,
            name: options.name,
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
    onAgent(
      access.setRole,
      ({ email, role }) => `${email} now has the role ${role}`,
      (role) => ({ role }),
    ),
  );

  adminCommand(
    agent,
    'admin <org> <email>',
    "Give or take the administrator's right, which opens /console/",
    `agent admin ${WHO} on`,
  )
    .addArgument(new Argument('<right>').choices(['on', 'off']))
    .action(
      onAgent(
        access.setAdministrator,
        ({ email, isAdmin }) => `${email} is ${isAdmin ? 'now' : 'not'} an administrator`,
        (right) => ({ isAdmin: right === 'on' }),
      ),
    );

  adminCommand(
    agent,
    'reset-password <org> <email>',
    "Replace an agent's password and end their sign-ins",
    `agent reset-password ${WHO}`,
  )
    .option(...PASSWORD_OPTION)
    .action(
      onAgent(
        access.resetPassword,
        (reset) => withPassword(`Reset the password of ${reset.email}`, reset),
        async (options) => ({ password: await chosenPassword(options) }),
      ),
    );

  for (const [name, [help, work, done]] of Object.entries(SWITCHES)) {
    adminCommand(agent, `${name} <org> <email>`, help, `agent ${name} ${WHO}`).action(
      onAgent(work, ({ email }) => `${done} ${email}`),
    );
  }
}
