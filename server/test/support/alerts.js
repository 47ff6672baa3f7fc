import { sendDueAlerts } from '../../services/notifications/alertDelivery.js';
import { queueAlerts } from '../../services/notifications/alertQueue.js';
import { until } from './waiting.js';

export const codeFor = async (agent, body) =>
  (await agent.post('/me/alerts/code', { channel: 'telegram', ...body })).body;

/** The agent's own Telegram, or the `channel` in `body`, linked. `alerts()` is what it was sent since. */
export async function link(shop, agent, body) {
  const own = shop.customer(body?.channel ?? 'telegram', { name: `${agent.displayName} at home` });
  await own.write(`/start ${(await codeFor(agent, body)).code}`);
  await until(() => own.replies().length === 1);
  return { ...own, alerts: () => own.replies().slice(1) };
}

/** Opens a device of the agent's, which gives it time to acknowledge before an alert goes. */
export async function connect(shop, agent) {
  const socket = await agent.socket();
  const connectedIds = () =>
    shop.server.context.store.read(shop.organization.id).connections.agentIds();
  await until(async () => (await connectedIds()).includes(agent.id));
  return socket;
}

/** Moves the clock and waits until everything that is then due has been queued and sent. */
export async function pass(shop, ms) {
  const { context } = shop.server;
  shop.passTime(ms);
  while (await queueAlerts(context));
  while (await sendDueAlerts(context));
  // Stopping waits for a call that the server's own worker has in flight.
  await shop.restart();
}
