import { accountSettings, numericId, secret } from '../fields.js';
import { callGraph } from '../meta/graph.js';

export const settings = accountSettings({
  phoneNumberId: numericId,
  businessAccountId: numericId,
  accessToken: secret,
  appSecret: secret,
  verifyToken: secret,
});

export const externalIdOf = ({ phoneNumberId }) => phoneNumberId;

export const call = (line, path, options) =>
  callGraph(line, line.settings.accessToken, path, options);

export async function connect(line) {
  await call(line, line.settings.phoneNumberId);
  await call(line, `${line.settings.businessAccountId}/subscribed_apps`, { method: 'POST' });
}
