import { fromJson, toJson } from '../repositories/rows.js';
import { findMessage, queueCopies, timeOf } from './incoming.js';
import { changeConversation, changeMessage, previewOf, quoteOf } from './timeline.js';

const MOST_EARLY = 20;

const filesOf = (message) => fromJson(message.attachments) ?? [];

async function discardFiles({ media, now, signal }, message) {
  const ids = filesOf(message).map(({ id }) => id);
  // An agent's upload can also be in other messages.
  if (ids.length === 0 || message.sentBy) return;
  await media.discardAt(ids, now);
  signal('media discarded');
}

/** Changes what a message says, also where its row and other messages repeat it. */
async function rewrite(change, conversation, message, changes) {
  const changed = await changeMessage(change, message, changes);
  for (const quoting of await change.messages.quoting(message.id))
    await changeMessage(change, quoting, quoteOf(changed));
  if ((await change.messages.newest(conversation.id)).id === message.id)
    await changeConversation(change, conversation, previewOf(changed));
}

/** The changes that give a message the body of `item`. Files are copied anew only if they are new. */
async function newBody(change, conversation, message, item) {
  const held = filesOf(message);
  const isNew = ({ fingerprint }, at) =>
    !held[at] || (fingerprint && held[at].fingerprint && fingerprint !== held[at].fingerprint);
  const changes = { text: item.text, content: toJson(item.content ?? null) };
  if (item.files.some(isNew)) {
    await discardFiles(change, message);
    changes.attachments = toJson(await queueCopies(change, conversation, message.id, item));
  }
  return Object.keys(changes).some((field) => changes[field] !== message[field]) ? changes : null;
}

const isPlaceholder = (content) => content?.type === 'unsupported';

const amendments = {
  async edit(change, conversation, message, item) {
    const editedAt = timeOf(change, item);
    if (editedAt < message.editedAt || isPlaceholder(item.content)) return;
    const changes = await newBody(change, conversation, message, item);
    if (changes) await rewrite(change, conversation, message, { ...changes, editedAt });
  },

  async deletion(change, conversation, message, item) {
    await discardFiles(change, message);
    const erased = { text: '', content: null, attachments: null, reactions: null };
    await rewrite(change, conversation, message, { ...erased, deletedAt: timeOf(change, item) });
  },

  async reaction(change, _conversation, message, item) {
    const reactedAt = timeOf(change, item);
    if (reactedAt < message.reactedAt) return;
    await changeMessage(change, message, { reactions: toJson(item.emojis), reactedAt });
  },
};

/** Applies an edit, deletion or reaction. One that beat its message waits for it. */
export async function amend(change, conversation, item) {
  const message = await findMessage(change, conversation, item.externalId);
  if (message) {
    if (!message.deletedAt) await amendments[item.kind](change, conversation, message, item);
    return;
  }
  const { customer: _sender, ...early } = item;
  const waiting = [...(fromJson(conversation.earlyAmendments) ?? []), early].slice(-MOST_EARLY);
  await change.conversations.update(conversation, { earlyAmendments: toJson(waiting) });
}

export async function applyEarlyAmendments(change, { id, earlyAmendments }, externalId) {
  const waiting = fromJson(earlyAmendments) ?? [];
  const due = waiting.filter((item) => item.externalId === externalId);
  if (due.length === 0) return;
  const latest = () => change.conversations.get(id);
  const others = toJson(waiting.filter((item) => !due.includes(item)));
  await change.conversations.update(await latest(), { earlyAmendments: others });
  for (const item of due) await amend(change, await latest(), item);
}

/** WhatsApp can follow "content unavailable" with a readable copy under the same id. */
export async function fillPlaceholder(change, conversation, message, item) {
  if (!isPlaceholder(fromJson(message.content)) || isPlaceholder(item.content)) return;
  const changes = await newBody(change, conversation, message, item);
  await rewrite(change, conversation, message, changes);
}
