import rateLimit from '@fastify/rate-limit';
import * as z from 'zod';
import { signInForm, twoStepCode } from '../../../rules/signIn.js';
import { firstCodePoints } from '../../../rules/text.js';
import { signIn } from '../../services/auth/signIn.js';
import { tooManyAttempts } from '../../services/auth/throttle.js';
import { IDLE_MS, refresh, signInIdOf, signOut, signOutBy } from '../../services/auth/sessions.js';
import { open, servingStep } from '../guard.js';
import { createCounter } from '../requestRate.js';
import { newSignInSchema, renewedSignInSchema } from '../responses/auth.js';
import { noContent, ok } from '../responses/fields.js';

// A whole shop shares one address, so this only bounds how many accounts one stranger can try.
const FAILURES_PER_ADDRESS = { max: 120, allowList: null };

/** What a browser keeps where scripts cannot read it, by the field that it replaces. */
const COOKIES = {
  refreshToken: { name: 'team_inbox_refresh', maxAge: IDLE_MS / 1000 },
  deviceKey: { name: 'team_inbox_device', maxAge: 400 * 86_400 },
};

const secret = z.string().max(200).nullish();
const wantsCookie = { cookie: z.boolean().default(false) };

const loginBody = signInForm.extend({
  ...wantsCookie,
  code: twoStepCode.nullish(),
  deviceKey: secret,
  deviceName: z
    .string()
    .transform((name) => firstCodePoints(name.replace(/\p{C}/gu, '').trim(), 80) || null)
    .nullish(),
});

export default function authRoutes(app, context) {
  const countAttempt = createCounter(app, {
    ...FAILURES_PER_ADDRESS,
    keyOf: ({ ip }) => rateLimit.normalizeIP(ip),
  });

  const cookieOf = (request, field) =>
    app.parseCookie(request.headers.cookie ?? '')[COOKIES[field].name];
  const presented = (request, field) =>
    request.body.cookie ? cookieOf(request, field) : request.body[field];

  function setCookie(request, reply, field, value) {
    const { name, maxAge } = COOKIES[field];
    const options = {
      path: '/auth',
      httpOnly: true,
      sameSite: 'strict',
      secure: request.protocol === 'https' || request.headers.origin?.startsWith('https:'),
      maxAge: value ? maxAge : 0,
    };
    reply.header('set-cookie', app.serializeCookie(name, value, options));
  }

  function handOver(request, reply, granted) {
    if (!request.body.cookie) return granted;
    const fields = Object.keys(COOKIES).filter((field) => field in granted);
    for (const field of fields) setCookie(request, reply, field, granted[field]);
    return { ...granted, ...Object.fromEntries(fields.map((field) => [field, null])) };
  }

  async function signInFrom(request) {
    const device = { deviceKey: presented(request, 'deviceKey'), address: request.ip };
    try {
      return await signIn(context, { ...request.body, ...device }, async () => {
        const { isExceeded, ttl } = await countAttempt(request, { increment: false });
        if (isExceeded) throw tooManyAttempts(ttl);
      });
    } catch (error) {
      if (error.code === 'invalid_credentials') await countAttempt(request);
      throw error;
    }
  }

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.post(
    '/auth/login',
    { ...open, schema: { body: loginBody, response: ok(newSignInSchema) } },
    async (request, reply) => {
      const granted = await signInFrom(request);
      // The new cookie takes the old one's place, and nobody could sign that one out afterwards.
      if (request.body.cookie)
        await signOutBy(context, cookieOf(request, 'refreshToken'), 'refresh');
      return handOver(request, reply, granted);
    },
  );

  const refreshBody = z.object({ refreshToken: z.string().nullish(), ...wantsCookie });
  app.post(
    '/auth/refresh',
    { ...open, schema: { body: refreshBody, response: ok(renewedSignInSchema) } },
    async (request, reply) =>
      handOver(
        request,
        reply,
        await refresh(context, presented(request, 'refreshToken'), request.ip),
      ),
  );

  app.post(
    '/auth/logout',
    { ...servingStep('password', 'twoStep'), schema: { response: noContent } },
    async (request, reply) => {
      await signOut(context, request.agent);
      setCookie(request, reply, 'refreshToken', '');
      return reply.code(204).send();
    },
  );

  const revokeBody = z.object({ signOutKey: z.string().max(200) });
  app.post(
    '/auth/revoke',
    { ...open, schema: { body: revokeBody, response: noContent } },
    async (request, reply) => {
      const endedId = await signOutBy(context, request.body.signOutKey, 'signOut');
      // A late sign-out must leave alone whoever has signed in on that browser since.
      if (endedId && endedId === (await signInIdOf(context, cookieOf(request, 'refreshToken')))) {
        setCookie(request, reply, 'refreshToken', '');
        reply.header('clear-site-data', '"cache"');
      }
      return reply.code(204).send();
    },
  );
}
