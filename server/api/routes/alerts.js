import * as z from 'zod';
import { alertChannels, alertLanguages, alertTemplateChoice } from '../../../rules/alerts.js';
import { idParameter as params } from '../../../rules/fields.js';
import { offerLinkCode, unlinkAlerts } from '../../services/notifications/alertLinks.js';
import {
  chooseAlertTemplate,
  describeAlertTemplate,
} from '../../services/notifications/alertTemplate.js';
import {
  describeAlerts,
  listReach,
  noteDevice,
  sendTestAlert,
} from '../../services/notifications/reach.js';
import { withNoContent } from '../noContent.js';
import * as answers from '../responses/notifications.js';
import { created, noContent, ok } from '../responses/fields.js';
import { shortList } from '../shortLists.js';

const language = z.enum(alertLanguages);
const codeRequest = z.object({ channel: z.enum(alertChannels), language: language.default('en') });
const deviceNews = z.object({
  language: language.optional(),
  staysConnected: z.boolean().optional(),
});

export default function alertRoutes(app, context) {
  const withoutAnswer = (work) => withNoContent(({ agent, body }) => work(context, agent, body));

  app.get('/me/alerts', { schema: { response: ok(answers.alertsSchema) } }, ({ agent }) =>
    describeAlerts(context, agent),
  );
  app.patch(
    '/me/alerts',
    { schema: { body: deviceNews, response: noContent } },
    withoutAnswer(noteDevice),
  );
  app.delete('/me/alerts', { schema: { response: noContent } }, withoutAnswer(unlinkAlerts));
  app.post('/me/alerts/test', { schema: { response: noContent } }, withoutAnswer(sendTestAlert));
  app.post(
    '/me/alerts/code',
    { schema: { body: codeRequest, response: created(answers.linkCodeSchema) } },
    async ({ agent, body }, reply) =>
      reply.code(201).send(await offerLinkCode(context, agent, body)),
  );

  app.get('/agents/reach', shortList(answers.reachSchema), ({ agent }) =>
    listReach(context, agent),
  );

  app.get(
    '/admin/channels/:id/alert-template',
    { schema: { params, response: ok(answers.alertTemplateChoicesSchema) } },
    (request) => describeAlertTemplate(context, request.agent, request.params),
  );
  app.put(
    '/admin/channels/:id/alert-template',
    { schema: { params, body: alertTemplateChoice, response: ok(answers.alertTemplateSchema) } },
    (request) =>
      chooseAlertTemplate(context, request.agent, { ...request.body, ...request.params }),
  );

  // Apps of version 1.0.0 call these three.
  app.get(
    '/me/telegram-alerts',
    { schema: { response: ok(answers.telegramAlertsSchema) } },
    async ({ agent }) => {
      const { channels, link } = await describeAlerts(context, agent);
      const linkedTo = link?.channel === 'telegram' ? link.name : null;
      return { available: channels.includes('telegram'), linkedTo };
    },
  );
  app.post(
    '/me/telegram-alerts/code',
    {
      schema: {
        body: codeRequest.omit({ channel: true }),
        response: created(answers.telegramCodeSchema),
      },
    },
    async ({ agent, body }, reply) => {
      const { to, ...offer } = await offerLinkCode(context, agent, {
        ...body,
        channel: 'telegram',
      });
      return reply.code(201).send({ ...offer, bot: to.slice(1) });
    },
  );
  app.delete(
    '/me/telegram-alerts',
    { schema: { response: noContent } },
    withoutAnswer(unlinkAlerts),
  );
}
