import { randomUUID } from 'node:crypto';

const RENEW_MS = 15_000;
const HOLD_MS = 3 * RENEW_MS;

/** This process's sockets by organization, with their agents kept in the database for the others. */
export function createConnections({ store, log }) {
  const processId = randomUUID();
  const rooms = new Map();
  const queued = new Set();
  const writes = new Set();
  const clientsOf = (orgId) => [...(rooms.get(orgId) ?? [])];
  const has = (client) => rooms.get(client.agent.orgId)?.has(client);
  const isOnlySocket = ({ agent }) =>
    clientsOf(agent.orgId).filter((client) => client.agent.id === agent.id).length === 1;

  // Sockets that come or go together share one write.
  function record(orgId) {
    if (queued.has(orgId)) return;
    queued.add(orgId);
    const write = store
      .change(orgId, ({ connections }) => {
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

  const timer = setInterval(() => [...rooms.keys()].forEach(record), RENEW_MS);

  return {
    clientsOf,
    has,

    add(client) {
      const { orgId } = client.agent;
      rooms.set(orgId, (rooms.get(orgId) ?? new Set()).add(client));
      if (isOnlySocket(client)) record(orgId);
    },

    remove(client) {
      const { orgId } = client.agent;
      if (!has(client)) return;
      if (isOnlySocket(client)) record(orgId);
      rooms.get(orgId).delete(client);
      if (rooms.get(orgId).size === 0) rooms.delete(orgId);
    },

    async stop() {
      clearInterval(timer);
      [...rooms.keys()].forEach(record);
      rooms.clear();
      await Promise.all(writes);
    },
  };
}
