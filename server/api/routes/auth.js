import * as z from 'zod';
import { signInForm } from '../../../rules/signIn.js';
import { IDLE_MS, refresh, signIn, signOut } from '../../services/signingIn.js';
import { open } from '../guard.js';

const COOKIE = 'team_inbox_refresh';
const COOKIE_OPTIONS = { path: '/auth', httpOnly: true, sameSite: 'strict' };
const wantsCookie = { cookie: z.boolean().default(false) };

export default function authRoutes(app, context) {
  /** A browser gets its refresh token where scripts cannot read it. */
  function handOver(request, reply, granted) {
    reply.header('cache-control', 'no-store');
    if (!request.body.cookie) return granted;
    const secure = request.protocol === 'https' || request.headers.origin?.startsWith('https:');
    const options = { ...COOKIE_OPTIONS, secure, maxAge: IDLE_MS / 1000 };
    reply.header('set-cookie', app.serializeCookie(COOKIE, granted.refreshToken, options));
    return { ...granted, refreshToken: null };
  }

  app.post(
    '/auth/login',
    { ...open, schema: { body: signInForm.extend(wantsCookie) } },
    async (request, reply) => handOver(request, reply, await signIn(context, request.body)),
  );

  const refreshBody = z.object({ refreshToken: z.string().nullish(), ...wantsCookie });
  app.post('/auth/refresh', { ...open, schema: { body: refreshBody } }, async (request, reply) => {
    const { cookie, refreshToken } = request.body;
    const token = cookie ? app.parseCookie(request.headers.cookie ?? '')[COOKIE] : refreshToken;
    return handOver(request, reply, await refresh(context, token));
  });

  app.post('/auth/logout', async (request, reply) => {
    await signOut(context, request.agent);
    reply.header('set-cookie', app.serializeCookie(COOKIE, '', { ...COOKIE_OPTIONS, maxAge: 0 }));
    return reply.code(204).send();
  });
}
