import { until } from './waiting.js';

export const codeFor = async (agent, body) =>
  (await agent.post('/me/telegram-alerts/code', body)).body;

/** The agent's own Telegram, linked. `alerts()` is what it was sent since. */
export async function link(shop, agent, body) {
  const telegram = shop.customer('telegram', { name: `${agent.displayName} at home` });
  await telegram.write(`/start ${(await codeFor(agent, body)).code}`);
  await until(() => telegram.replies().length === 1);
  return { ...telegram, alerts: () => telegram.replies().slice(1) };
}
