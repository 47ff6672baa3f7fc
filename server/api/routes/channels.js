import { listChannels } from '../../services/health.js';
import { shortList } from '../shortLists.js';

export default function channelRoutes(app, context) {
  app.get('/channels', shortList(), ({ agent }) => listChannels(context, agent.orgId));
}
