import * as z from 'zod';
import { getInboxSettings, setInboxSettings } from '../../services/conversations/inboxSettings.js';
import { inboxSettingsSchema } from '../responses/conversations.js';
import { ok } from '../responses/fields.js';

export default function inboxSettingsRoutes(app, context) {
  app.get('/inbox-settings', { schema: { response: ok(inboxSettingsSchema) } }, ({ agent }) =>
    getInboxSettings(context, agent),
  );

  app.put(
    '/inbox-settings',
    { schema: { body: z.object({ roundRobin: z.boolean() }), response: ok(inboxSettingsSchema) } },
    ({ agent, body }) => setInboxSettings(context, agent, body),
  );
}
