import * as z from 'zod';
import { id } from '../../../rules/fields.js';
import { notificationChanges } from '../../../rules/notifications.js';
import { acknowledge } from '../../services/alerting.js';
import { describeAlerts, offerLinkCode, unlinkAlerts } from '../../services/alertLinking.js';
import { alertLanguages } from '../../services/alertTexts.js';
import { changeNotifications, listReminders } from '../../services/notificationSettings.js';
import { shortList } from '../shortLists.js';

const seen = z.object({
  cursor: z.int().min(0).optional(),
  task: z.object({ id, dueAt: z.iso.datetime().transform(Date.parse) }).optional(),
});

const codeRequest = z.object({ language: z.enum(alertLanguages).default('en') });

export default function notificationRoutes(app, context) {
  app.patch('/me/notifications', { schema: { body: notificationChanges } }, ({ agent, body }) =>
    changeNotifications(context, agent, body),
  );

  app.post('/me/notifications/seen', { schema: { body: seen } }, async ({ agent, body }, reply) => {
    await acknowledge(context, agent, body);
    return reply.code(204).send();
  });

  app.get('/me/reminders', shortList(), ({ agent }) => listReminders(context, agent));

  app.get('/me/telegram-alerts', ({ agent }) => describeAlerts(context, agent));

  app.post(
    '/me/telegram-alerts/code',
    { schema: { body: codeRequest } },
    async ({ agent, body }, reply) =>
      reply.code(201).send(await offerLinkCode(context, agent, body.language)),
  );

  app.delete('/me/telegram-alerts', async ({ agent }, reply) => {
    await unlinkAlerts(context, agent);
    return reply.code(204).send();
  });
}
