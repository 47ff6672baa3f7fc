import { listChannels } from '../../services/channelAccounts/health.js';
import { shortList } from '../shortLists.js';
import { channelAccountSchema } from '../responses/channelAccounts.js';

export default function channelRoutes(app, context) {
  app.get('/channels', shortList(channelAccountSchema), ({ agent }) =>
    listChannels(context, agent.orgId),
  );
}
