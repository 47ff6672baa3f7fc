import * as telegram from './telegram/alerts.js';
import * as whatsapp from './whatsapp/alerts.js';

/**
 * The platforms that carry alerts to agents:
 *
 * - `invitation(client, code)`: `{to, url}`, where an agent sends a link code
 * - `chatIdsOf(customer)`: the ids by which an item's sender is known
 * - `sendAlert(client, {chatId, address, text, template, reference})`: throws as in outcomes.js
 * - `isBlockedBy(rejection)`: whether the agent has blocked the shop
 * - `canCarryAlerts(template)`, where the platform has templates
 */
export const alertCarriers = { telegram, whatsapp };
