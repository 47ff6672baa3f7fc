import { changedDay, countChat, noteChanges, packDay, unpackDay } from './entries.js';

// A few milliseconds of the organization's lock.
const CHATS_AT_ONCE = 40;

/** Counts the next chats that have changed, and notes in `changes` how their days differ. */
export async function countChanged(figures, changes, { afterId = '', limit }) {
  const chats = await figures.uncountedChats(afterId, limit);
  if (chats.length === 0) return [];
  const messagesOf = new Map(chats.map(({ id }) => [id, []]));
  for (const message of await figures.messagesIn([...messagesOf.keys()]))
    messagesOf.get(message.conversationId).push(message);

  return chats.map((chat) => {
    const counted = countChat(chat, messagesOf.get(chat.id));
    noteChanges(changes, JSON.parse(chat.entries ?? '[]'), counted.entries);
    return counted;
  });
}

/** Stores the figures of some changed chats, and tells whether more may be left. */
export const storeSomeFigures = ({ store }, orgId) =>
  store.transaction(orgId, async ({ figures }) => {
    const changes = new Map();
    const chats = await countChanged(figures, changes, { limit: CHATS_AT_ONCE });
    if (chats.length === 0) return false;

    await figures.saveChats(chats.map((one) => ({ ...one, entries: JSON.stringify(one.entries) })));
    await figures.markCounted(chats.map(({ id }) => id));
    for (const [day, list] of changes) {
      const changed = changedDay(unpackDay(await figures.day(day)), list);
      await figures.saveDay({ day, ...packDay(changed) });
    }
    return chats.length === CHATS_AT_ONCE;
  });

/** The same for every organization that is behind, with a `rest` after each. */
export async function countSomeChats(context, rest) {
  let isAnyLeft = false;
  for (const { id } of await context.store.installation().figures.organizationsBehind()) {
    if (await storeSomeFigures(context, id)) isAnyLeft = true;
    await rest?.();
  }
  return isAnyLeft;
}
