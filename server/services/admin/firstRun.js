// An installation with no organization is set up through a link that `serve` prints.
import { firstAdministrator, newOrganization } from '../../../rules/admin.js';
import { forbidden, parse } from '../../core/errors.js';
import { digest, randomToken, sameSecret } from '../../core/secrets.js';
import { choosePassword } from '../agents/agents.js';

const LINK_MS = 30 * 60_000;
const FACT = 'setupLink';

const isEmpty = async ({ organizations }) => (await organizations.cursors()).length === 0;

/** The link's token, which replaces any earlier one; null once there is an organization. */
export const offerSetup = ({ store }) =>
  store.installationTransaction(async (tx) => {
    if (!(await isEmpty(tx))) return null;
    const token = randomToken();
    await tx.facts.set(FACT, JSON.stringify({ hash: digest(token), endsAt: tx.now + LINK_MS }));
    return token;
  });

async function requireLink(scope, token) {
  const link = JSON.parse((await scope.facts.get(FACT)) ?? 'null');
  const works = link?.endsAt > scope.now && sameSecret(digest(token), link.hash);
  if (!works || !(await isEmpty(scope))) throw forbidden('setup_link_invalid');
}

export const checkSetupLink = ({ store }, token) => requireLink(store.installation(), token);

/** Makes the organization and its first administrator, who is also a lead, and spends the link. */
export async function setUp(context, { token, ...input }) {
  await checkSetupLink(context, token);
  const fields = parse(newOrganization, input.organization);
  const { name, email, password } = parse(firstAdministrator, input.administrator);
  const { stored } = await choosePassword(context, email, password);

  const added = await context.store.installationTransaction(async (tx) => {
    await requireLink(tx, token);
    await tx.facts.remove(FACT);
    const organization = await tx.organizations.add(fields);
    const agent = await tx
      .agentsOf(organization.id)
      .add({ email, displayName: name, role: 'lead', isAdmin: 1, ...stored });
    await tx.auditOf(organization.id).addAbout(agent, 'organization.set_up', {}, agent.id);
    return organization;
  });
  return context.store.read(added.id).organization.view(added);
}
