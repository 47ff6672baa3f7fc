import { inboxSettingsChanges } from '../../../rules/inboxSettings.js';
import { getInboxSettings, setInboxSettings } from '../../services/conversations/inboxSettings.js';
import { inboxSettingsSchema } from '../responses/inboxSettings.js';
import { ok } from '../responses/fields.js';

export default function inboxSettingsRoutes(app, context) {
  app.get('/inbox-settings', { schema: { response: ok(inboxSettingsSchema) } }, ({ agent }) =>
    getInboxSettings(context, agent),
  );

  app.put(
    '/inbox-settings',
    { schema: { body: inboxSettingsChanges, response: ok(inboxSettingsSchema) } },
    ({ agent, body }) => setInboxSettings(context, agent, body),
  );
}
