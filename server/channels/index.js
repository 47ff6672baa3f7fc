import * as messenger from './messenger/index.js';
import * as telegram from './telegram/index.js';
import * as tiktok from './tiktok/index.js';
import * as whatsapp from './whatsapp/index.js';

/**
 * Each channel knows its platform's API and nothing of the database:
 *
 * - `settings`: the zod schema of an account's settings, and `questions` to ask for them
 * - `externalIdOf(settings)`: the platform's id of the account
 * - `connect(client, {webhookUrl, insist})`: checks the settings, subscribes, and gives notes for the
 *   administrator. It takes a webhook from another program only on `insist`. See services/channelAccounts/client.js
 * - `setsWebhook(settings)` where the address is set by a call, or `dashboardFields` where by hand
 * - `disconnect`; `poll`, `isPolled` and `makeWayForPolls`; `consentUrl`, `redeem` and `renew`;
 *   `describeConnection` and `inAccountOf`: each group where the platform has it
 * - `handshake(settings, query)`, where the platform has one
 * - `isSigned(settings, {headers, body})`: checks a webhook's raw bytes
 * - `read(payload)`: the neutral items of items.js
 * - `send(client, {address, text, file, quotes, template, asksPhone, phoneButton, reference, silenceMs})`:
 *   sends one message, and gives `{externalId}` or throws as in outcomes.js
 * - `locate(client, file)`: where to download a file of an item from, for download.js
 * - `nameOf(client, address)`, `replyWindowMs(settings, address)`, `listTemplates(client)`,
 *   `templateMessage(template, values)`, `takeControl(client, address)` and `messageKey(externalId)`,
 *   where the platform needs them
 * - `history(client, {cursor, since})`, where it has one: a page of the chats that were active after
 *   `since`, as `{chats, next}`. Each chat is its latest messages as items, oldest first.
 */
export const channels = { messenger, telegram, tiktok, whatsapp };
