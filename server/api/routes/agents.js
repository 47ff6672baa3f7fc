import { describeMe, listAgents } from '../../services/agents.js';

export default function agentRoutes(app, context) {
  app.get('/me', ({ agent }) => describeMe(context, agent));
  app.get('/agents', ({ agent }) => listAgents(context, agent.orgId));
}
