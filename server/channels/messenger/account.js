import * as z from 'zod';
import { accountSettings, numericId, secret } from '../fields.js';
import { callGraph } from '../meta/graph.js';

export const settings = accountSettings({
  pageId: numericId,
  pageToken: secret,
  appSecret: secret,
  verifyToken: secret,
  humanAgent: z.boolean().default(false),
});

export const externalIdOf = ({ pageId }) => pageId;

export const call = (line, path, options) =>
  callGraph(line, line.settings.pageToken, path, options);

export async function connect(line) {
  const query = { subscribed_fields: 'messages' };
  await call(line, `${line.settings.pageId}/subscribed_apps`, { method: 'POST', query });
}
