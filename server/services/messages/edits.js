import { fromJson, toJson } from '../../repositories/rows.js';
import { findMessage, isSameMessage, queueCopies, timeOf } from './fromPlatform.js';
import { saveConversation, saveMessage, previewOf, quoteOf } from '../conversations/timeline.js';

const MAX_EARLY = 20;
// Telegram's count starts anew after a week without an update.
const SAME_COUNT_MS = 7 * 24 * 3_600_000;

const filesOf = (message) => fromJson(message.attachments) ?? [];

/** Changes what a message says, also where its row and other messages repeat it. */
async function rewrite(tx, conversation, message, changes) {
  const changed = await saveMessage(tx, message, changes);
  if ('attachments' in changes) await tx.media.release(filesOf(message).map(({ id }) => id));
  for (const quoting of await tx.messages.quoting(message.id))
    await saveMessage(tx, quoting, quoteOf(changed));
  if ((await tx.messages.newest(conversation.id)).id === message.id)
    await saveConversation(tx, conversation, previewOf(changed));
}

/** The changes that give a message the body of `item`. Files are copied anew only if they are new. */
async function newBody(tx, conversation, message, item) {
  const existing = filesOf(message);
  const isNew = ({ fingerprint }, at) =>
    !existing[at] ||
    (fingerprint && existing[at].fingerprint && fingerprint !== existing[at].fingerprint);
  const changes = { text: item.text, content: toJson(item.content ?? null) };
  if (item.files.some(isNew)) {
    changes.attachments = toJson(await queueCopies(tx, conversation, message.id, item));
  }
  return Object.keys(changes).some((field) => changes[field] !== message[field]) ? changes : null;
}

const isPlaceholder = (content) => content?.type === 'unsupported';

/** An edit that put the first words back changed nothing, and still outranks those before it. */
function isOvertaken(message, editedAt, revision) {
  const isByRevision =
    revision && editedAt - (message.editedAt ?? message.createdAt) < SAME_COUNT_MS;
  return editedAt < message.editedAt || (isByRevision && revision < message.revision);
}

const amendments = {
  async edit(tx, conversation, message, item) {
    const editedAt = timeOf(tx, item);
    const { revision = null } = item;
    if (isOvertaken(message, editedAt, revision) || isPlaceholder(item.content)) return;
    const changes = await newBody(tx, conversation, message, item);
    if (changes) await rewrite(tx, conversation, message, { ...changes, editedAt, revision });
    else if (revision) await tx.messages.update(message, { revision });
  },

  async deletion(tx, conversation, message, item) {
    const erased = { text: '', content: null, attachments: null, reactions: null };
    const deletedAt = timeOf(tx, item);
    tx.events.forgetMessage(message, deletedAt);
    tx.signal('words deleted', tx.orgId);
    await rewrite(tx, conversation, message, { ...erased, deletedAt });
  },

  async reaction(tx, _conversation, message, item) {
    const reactedAt = timeOf(tx, item);
    if (reactedAt < message.reactedAt) return;
    await saveMessage(tx, message, { reactions: toJson(item.emojis), reactedAt });
  },
};

/** Applies an edit, deletion or reaction. One that beat its message waits for it. */
export async function amend(tx, conversation, item) {
  const message = await findMessage(tx, conversation, item.externalId);
  if (message) {
    if (!message.deletedAt) await amendments[item.kind](tx, conversation, message, item);
    return;
  }
  const { customer: _sender, ...early } = item;
  const waiting = [...(fromJson(conversation.earlyAmendments) ?? []), early].slice(-MAX_EARLY);
  await tx.conversations.update(conversation, { earlyAmendments: toJson(waiting) });
}

export async function applyEarlyAmendments(tx, conversation, externalId) {
  const waiting = fromJson(conversation.earlyAmendments) ?? [];
  const due = waiting.filter((item) => isSameMessage(conversation, item.externalId, externalId));
  if (due.length === 0) return;
  const latest = () => tx.conversations.get(conversation.id);
  const others = toJson(waiting.filter((item) => !due.includes(item)));
  await tx.conversations.update(await latest(), { earlyAmendments: others });
  for (const item of due) await amend(tx, await latest(), item);
}

/** WhatsApp can follow "content unavailable" with a readable copy under the same id. */
export async function fillPlaceholder(tx, conversation, message, item) {
  if (!isPlaceholder(fromJson(message.content)) || isPlaceholder(item.content)) return;
  const changes = await newBody(tx, conversation, message, item);
  await rewrite(tx, conversation, message, changes);
}
