import * as z from 'zod';
import { disabling, newAgent, role } from '../../../rules/admin.js';
import { idParameter as params } from '../../../rules/fields.js';
import * as accounts from '../../services/admin/agentAccounts.js';
import { agentWithPasswordSchema, reviewedAgentSchema } from '../responses/admin.js';
import { agentSchema } from '../responses/agents.js';
import { created, ok } from '../responses/fields.js';
import { shortList } from '../shortLists.js';

const nothing = z.object({});

/** What can be done to an account, by the end of its path: the service, its body and its answer. */
const ACTIONS = {
  role: [accounts.setRole, z.object({ role })],
  admin: [accounts.setAdministrator, z.object({ isAdmin: z.boolean() })],
  'reset-password': [accounts.resetPassword, nothing, agentWithPasswordSchema],
  'reset-two-step': [accounts.resetTwoStep],
  unlock: [accounts.unlockAgent],
  'sign-out': [accounts.signOutEverywhere],
  disable: [accounts.disableAgent, disabling],
  enable: [accounts.enableAgent],
};

export default function adminAgentRoutes(app, context) {
  app.get('/admin/agents', shortList(reviewedAgentSchema), ({ agent }) =>
    accounts.reviewAgents(context, agent),
  );

  app.post(
    '/admin/agents',
    { schema: { body: newAgent, response: created(agentWithPasswordSchema) } },
    async ({ agent, body }, reply) =>
      reply.code(201).send(await accounts.addAgent(context, agent, body)),
  );

  for (const [name, [act, body = nothing, answer = agentSchema]] of Object.entries(ACTIONS)) {
    app.post(
      `/admin/agents/:id/${name}`,
      { schema: { params, body, response: ok(answer) } },
      (request) => act(context, request.agent, { ...request.body, id: request.params.id }),
    );
  }
}
