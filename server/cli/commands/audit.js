import { agentByEmail } from '../../services/agents/agents.js';
import { adminCommand, inOrganization } from '../admin.js';
import { asTable } from '../table.js';

const detailsOf = (details) =>
  Object.entries(details)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`)
    .join(' ');

function describe({ items, nextCursor }) {
  const table = asTable(
    ['TIME (UTC)', 'ACTION', 'BY', 'DETAILS'],
    items.map(({ createdAt, action, by, details }) => [
      createdAt.slice(0, 19).replace('T', ' '),
      action,
      by ?? '-',
      detailsOf(details),
    ]),
  );
  return nextCursor ? `${table}\nFor older entries, add: --cursor ${nextCursor}` : table;
}

async function read(context, actor, { agent, ...filters }) {
  const { readAuditLog } = await import('../../services/admin/auditLog.js');
  const agentId = agent && (await agentByEmail(context, actor.orgId, agent)).id;
  return readAuditLog(context, actor, { ...filters, agentId });
}

export default function auditCommand(program) {
  adminCommand(
    program,
    'audit <org>',
    'Show sign-ins and changes to accounts and channels, newest first',
    'audit lotus --agent mai@lotus.example --action sign_in --since 2027-01-31',
  )
    .option('--agent <email>', 'only what this agent did, or what was done to their account')
    .option('--action <name>', 'such as sign_in, sign_in.failed, agent or channel')
    .option('--since <day>', "from this day on, in the organization's time zone")
    .option('--until <day>', 'up to and including this day')
    .option('--limit <count>', 'up to 10000', '50')
    .option('--cursor <cursor>', 'go on where the last page ended')
    .action(inOrganization(read, describe));
}
