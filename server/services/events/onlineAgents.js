import { randomUUID } from 'node:crypto';

const RENEW_MS = 15_000;
const HOLD_MS = 3 * RENEW_MS;

/** This process's sockets by organization, with their agents kept in the database for the others. */
export function createOnlineAgents({ store, log }) {
  const processId = randomUUID();
  const rooms = new Map();
  const queued = new Set();
  const writes = new Set();
  const clientsOf = (orgId) => [...(rooms.get(orgId)?.clients ?? [])];
  const has = (client) => rooms.get(client.agent.orgId)?.clients.has(client);
  const isOnlySocket = ({ agent }) =>
    clientsOf(agent.orgId).filter((client) => client.agent.id === agent.id).length === 1;

  // Sockets that come or go together share one write.
  function record(orgId) {
    if (queued.has(orgId)) return;
    queued.add(orgId);
    const write = store
      .transaction(orgId, ({ connections }) => {
        queued.delete(orgId);
        const agentIds = new Set(clientsOf(orgId).map(({ agent }) => agent.id));
        return connections.keep(processId, [...agentIds], HOLD_MS);
      })
      .catch((err) => {
        queued.delete(orgId);
        log.warn({ err }, 'could not record who is connected');
      })
      .finally(() => writes.delete(write));
    writes.add(write);
  }

  // Each has its own timer, or every organization's write would hold up messages at the same moment.
  const openRoom = (orgId) =>
    rooms.set(orgId, { clients: new Set(), timer: setInterval(record, RENEW_MS, orgId).unref() });

  function closeRoom(orgId) {
    clearInterval(rooms.get(orgId).timer);
    rooms.delete(orgId);
  }

  return {
    clientsOf,
    has,

    add(client) {
      const { orgId } = client.agent;
      if (!rooms.has(orgId)) openRoom(orgId);
      rooms.get(orgId).clients.add(client);
      if (isOnlySocket(client)) record(orgId);
    },

    remove(client) {
      const { orgId } = client.agent;
      if (!has(client)) return;
      if (isOnlySocket(client)) record(orgId);
      const { clients } = rooms.get(orgId);
      if (clients.delete(client) && clients.size === 0) closeRoom(orgId);
    },

    async stop() {
      for (const orgId of [...rooms.keys()]) {
        record(orgId);
        closeRoom(orgId);
      }
      await Promise.all(writes);
    },
  };
}
