import * as z from 'zod';

/**
 * The stand-in's controls over its agents. `agents` is `{list(), actions}`, where each action takes
 * an e-mail; without it the page shows none.
 */
export function serveAgentControls(page, agents) {
  page.get('/page/agents', async () => (agents ? agents.list() : []));
  if (!agents) return;

  const order = z.object({ email: z.string(), action: z.enum(Object.keys(agents.actions)) });
  page.post('/page/agents', ({ body }) => {
    const { email, action } = order.parse(body);
    return agents.actions[action](email);
  });
}
