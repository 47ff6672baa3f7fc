import { addAgent, setAdministrator } from '../../services/admin/agentAccounts.js';
import { turnOnTwoStep } from './twoStep.js';

/** Linh, an agent with the administrator's right, signed in with two-step. `team` is a shop's. */
export async function addAdministrator(shop, team = shop) {
  const { id } = await team.administer(addAgent, { ...team.credentials('linh'), name: 'Linh' });
  await team.administer(setAdministrator, { id, isAdmin: true });
  const linh = await team.signIn('linh');
  return { ...linh, ...(await turnOnTwoStep(shop, linh)) };
}
