import { idParameter } from '../../../rules/fields.js';
import { photoById } from '../../services/agentPhotos.js';
import { listAgents } from '../../services/agents.js';
import { open } from '../guard.js';
import { shortList } from '../shortLists.js';

export default function agentRoutes(app, context) {
  app.get('/agents', shortList(), ({ agent }) => listAgents(context, agent.orgId));

  // An image tag sends no token, so the address itself is the secret.
  app.get('/photos/:id', { ...open, schema: { params: idParameter } }, async (request, reply) => {
    const jpeg = await photoById(context, request.params.id);
    return reply
      .type('image/jpeg')
      .header('cache-control', 'private, max-age=604800, immutable')
      .send(jpeg);
  });
}
