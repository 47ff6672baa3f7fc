import { randomUUID } from 'node:crypto';
import { TYPING_MS } from '../../../rules/presence.js';

const TICK_MS = 1000;
const REPEAT_MS = 10_000;
const FORGET_MS = 3 * REPEAT_MS;

/**
 * Who is viewing and typing in which chat. Nothing is stored: each process repeats what its own
 * sockets are doing, and forgets what another has stopped repeating. `onChange(orgId)` follows.
 */
export function createPresence({ signals, clock }, onChange) {
  const own = new Map();
  const heard = new Map();

  function hear({ key, orgId, agentId, conversationId, typing }) {
    const before = heard.get(key);
    if (conversationId) heard.set(key, { orgId, agentId, conversationId, typing, at: clock() });
    else heard.delete(key);
    const isSame = before?.conversationId === conversationId && before.typing === typing;
    if (!isSame && (before || conversationId)) onChange(orgId);
  }

  function tell(state) {
    state.toldAt = clock();
    const { key, orgId, agentId, conversationId } = state;
    state.typing = state.typingUntil > clock();
    signals.publish('presence', { key, orgId, agentId, conversationId, typing: state.typing });
  }

  function tick() {
    const now = clock();
    for (const state of own.values()) {
      if (now - state.toldAt >= REPEAT_MS || (state.typing && state.typingUntil <= now))
        tell(state);
    }
    for (const [key, { orgId, at }] of heard) {
      if (now - at >= FORGET_MS) hear({ key, orgId, conversationId: null });
    }
  }

  signals.subscribe('presence', hear);
  const timer = setInterval(tick, TICK_MS);

  function set(client, { conversationId, typing }) {
    const key = own.get(client)?.key;
    if (!key && !conversationId) return;
    const state = {
      key: key ?? randomUUID(),
      orgId: client.agent.orgId,
      agentId: client.agent.id,
      conversationId,
      typingUntil: typing ? clock() + TYPING_MS : 0,
    };
    if (conversationId) own.set(client, state);
    else own.delete(client);
    tell(state);
  }

  return {
    set,

    /** One entry per agent and chat, however many devices they have open on it. */
    of(orgId) {
      const items = new Map();
      for (const { agentId, conversationId, typing, ...entry } of heard.values()) {
        const key = `${agentId} ${conversationId}`;
        if (entry.orgId === orgId && !items.get(key)?.typing) {
          items.set(key, { agentId, conversationId, typing });
        }
      }
      return [...items.values()];
    },

    stop() {
      clearInterval(timer);
      for (const client of own.keys()) set(client, { conversationId: null });
    },
  };
}
