import { authenticate } from '../services/signingIn.js';

/** Route options for the few routes that need no sign-in. */
export const open = { config: { isOpen: true } };

/** Every route needs a signed-in agent, as `request.agent`, unless it says otherwise. */
export function guardRoutes(app, context) {
  app.decorateRequest('agent', null);
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isOpen) return;
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.agent = await authenticate(context, token);
  });
}
