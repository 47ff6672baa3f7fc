import { presenceReport } from '../../../rules/requests/presence.js';
import { createOnlineAgents } from '../../services/events/onlineAgents.js';
import { createPresence } from '../../services/events/presence.js';

// Changes within this time share one frame, so a busy team cannot flood its own sockets.
const GATHER_MS = 100;

export default function presenceFrames(context) {
  const connections = createOnlineAgents(context);
  const gathering = new Set();

  const presence = createPresence(context, (orgId) => {
    if (gathering.has(orgId)) return;
    gathering.add(orgId);
    setTimeout(() => {
      gathering.delete(orgId);
      const items = presence.of(orgId);
      for (const client of connections.clientsOf(orgId)) client.send('presence', { items });
    }, GATHER_MS).unref();
  });

  return {
    handlers: {
      'presence.set': {
        schema: presenceReport,
        handle(client, report) {
          // A frame can be handled after its socket has closed.
          if (connections.has(client)) presence.set(client, report);
        },
      },
    },

    onReady(client) {
      connections.add(client);
      const items = presence.of(client.agent.orgId);
      if (items.length > 0) client.send('presence', { items });
    },

    onClose(client) {
      connections.remove(client);
      presence.set(client, { conversationId: null });
    },

    stop() {
      presence.stop();
      return connections.stop();
    },
  };
}
