import { selectQueue } from '../sendQueue';
import { selectMe } from '../session';

const MAX_CONVERSATIONS = 500;
const MESSAGES_EACH = 30;

/**
 * Android's AsyncStorage holds 6 MB in all and cannot read a value over 2 MB. Each section has its
 * share of 2 MB, spread over `parts` keys so that a change rewrites little.
 */
const SECTIONS = {
  conversations: { bytes: 500_000, parts: 8, idOf: (row) => row.id },
  messages: {
    bytes: 1_000_000,
    parts: 16,
    idOf: (messages) => messages[0].conversationId,
    shorten: (messages) => messages.slice(-MESSAGES_EACH),
  },
  queries: { bytes: 500_000, parts: 8, idOf: (answer) => answer.key },
};

const namesOf = (section) =>
  Array.from({ length: SECTIONS[section].parts }, (_, n) => `${section}${n}`);
export const partNames = Object.keys(SECTIONS).flatMap(namesOf);

const hash = (text) =>
  Array.from(text).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);

// State is immutable, so an item is serialised once for as long as it is unchanged.
const packed = new WeakMap();

function pack(item, { parts, idOf, shorten }) {
  if (!packed.has(item)) {
    const json = JSON.stringify(shorten?.(item) ?? item);
    const bytes = new TextEncoder().encode(json).length + 1;
    packed.set(item, { json, bytes, part: hash(idOf(item)) % parts });
  }
  return packed.get(item);
}

/** Takes items in the order given until the section is full, passing over any giant. */
function fill(section, items) {
  const { bytes: share } = SECTIONS[section];
  const parts = namesOf(section).map((name) => [name, []]);
  let room = share;
  for (const item of items) {
    const { json, bytes, part } = pack(item, SECTIONS[section]);
    if (bytes > share / 2) continue;
    if ((room -= bytes) < 0) break;
    parts[part][1].push(json);
  }
  // In a fixed order, so that a part differs only when its content does.
  return parts.map(([name, texts]) => [name, texts.sort()]);
}

/** Chats with something unsent, the very latest, the agent's own open ones, and then the rest. */
function mostNeeded(state) {
  const { byId } = state.conversations;
  const myId = selectMe(state).id;
  const latest = Object.values(byId).sort((a, b) => (a.lastMessageAt < b.lastMessageAt ? 1 : -1));
  const needed = new Set([
    ...selectQueue(state).flatMap((entry) => byId[entry.conversationId] ?? []),
    ...latest.slice(0, MAX_CONVERSATIONS / 2),
    ...latest.filter((row) => row.assigneeId === myId && row.status === 'open'),
    ...latest.slice(0, MAX_CONVERSATIONS),
  ]);
  return [...needed].slice(0, MAX_CONVERSATIONS);
}

/** What is worth keeping of the state, as each part's name and its items' JSON. */
export function intoParts(state) {
  const rows = mostNeeded(state);
  const timelines = rows.map((row) => state.messages.byConversation[row.id]).filter(Boolean);
  return [
    ...fill('conversations', rows),
    ...fill('messages', timelines),
    ...fill('queries', state.savedQueries.answers),
  ];
}

/** The state that stored parts hold, given a map of their texts. Throws if one is damaged. */
export function fromParts(texts) {
  const itemsOf = (section) =>
    namesOf(section).flatMap((name) =>
      JSON.parse(texts.get(name)).map((item) => {
        const id = SECTIONS[section].idOf(item);
        if (typeof id !== 'string') throw new TypeError(`Not an item of ${name}`);
        return [id, item];
      }),
    );
  const answers = itemsOf('queries').map(([, answer]) => answer);

  return {
    conversations: { byId: Object.fromEntries(itemsOf('conversations')) },
    messages: { byConversation: Object.fromEntries(itemsOf('messages')) },
    savedQueries: { answers: answers.sort((a, b) => b.savedAt - a.savedAt) },
  };
}
