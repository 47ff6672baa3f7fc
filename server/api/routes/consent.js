import * as z from 'zod';
import { ApiError } from '../../core/errors.js';
import { finishConsent } from '../../services/channelAccounts/oauth.js';
import { open } from '../guard.js';
import { notJson } from '../responses/fields.js';

const querystring = z.object({
  state: z
    .string()
    .regex(/^[\w.-]{0,200}$/)
    .optional(),
  code: z.string().optional(),
});

/** The page that a TikTok account's owner lands on after allowing the app. */
export default function consentRoutes(app, context) {
  app.get(
    '/consent/tiktok/',
    { ...open, schema: { querystring, response: notJson } },
    async ({ query }, reply) => {
      const say = (status, text) =>
        reply
          .code(status)
          .type('text/plain; charset=utf-8')
          .header('cache-control', 'no-store')
          .send(text);
      try {
        const { name } = await finishConsent(context, 'tiktok', query);
        return say(200, `${name} is connected to Team Inbox. You can close this page.`);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return say(400, `TikTok was not connected.\n\n${error.message}`);
      }
    },
  );
}
