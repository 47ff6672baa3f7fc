import { listChannels } from '../../services/health.js';

export default function channelRoutes(app, context) {
  app.get('/channels', ({ agent }) => listChannels(context, agent.orgId));
}
