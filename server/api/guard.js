import { authenticate } from '../services/auth/sessions.js';
import { requireAdministrator } from '../services/shared/actors.js';

/** Route options for the few routes that need no sign-in. */
export const open = { config: { isOpen: true } };

/** Route options for what an agent may reach while they still have one of these steps to take. */
export const servingStep = (...steps) => ({ config: { servesStep: steps } });

// On every answer. The web app's pages replace the policy with their own.
const HEADERS = {
  'content-security-policy': "script-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Every route needs a signed-in agent, as `request.agent`, unless it says otherwise. */
export function guardRoutes(app, context) {
  app.decorateRequest('agent', null);
  app.addHook('onRequest', async (request, reply) => {
    for (const name in HEADERS) reply.raw.setHeader(name, HEADERS[name]);
    const { isOpen, servesStep } = request.routeOptions.config;
    if (request.is404 || isOpen) return;
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.agent = await app.finishing(authenticate(context, token, servesStep));
    // The services ask too; here the refusal comes before any body is read.
    if (request.routeOptions.url.startsWith('/admin/')) requireAdministrator(request.agent);
  });
}
