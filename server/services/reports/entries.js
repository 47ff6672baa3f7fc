// A chat gives reports one entry for its start and one for each reply, as `[source, at, since]`.
// `since` is when the wait that a reply ended began. Opening hours and the time zone are applied
// only when a report is read, so changing them needs no recount.
import { DAY_MS } from '../../../rules/days.js';

export const NO_WAIT = -1;
export const ENTRY_LENGTH = 3;
const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;

const sourceOf = (kind, channel, agentId) => `${kind} ${channel} ${agentId ?? ''}`;

export function readSource(source) {
  const [kind, channel, agentId] = source.split(' ');
  return { isReply: kind === 'reply', channel, agentId: agentId || null };
}

/** The Waiting rule, replayed: a reply ends the wait of the unanswered messages that it had seen. */
export function countChat({ id, channel, spam }, messages) {
  const entries = [];
  const unanswered = [];
  let startedAt = null;
  let firstAgentId = null;

  for (const message of spam ? [] : messages) {
    const { direction, sentBy, answersSeq, createdAt } = message;
    if (direction === 'in') {
      startedAt = Math.min(startedAt ?? Infinity, createdAt);
      unanswered.push(message);
      continue;
    }
    const seen = unanswered.findLastIndex(({ seq }) => seq <= answersSeq) + 1;
    const answered = unanswered.splice(0, seen);
    const since = answered.reduce((oldest, one) => Math.min(oldest, one.createdAt), Infinity);
    if (seen > 0) firstAgentId ??= sentBy;
    entries.push([sourceOf('reply', channel, sentBy), createdAt, seen > 0 ? since : NO_WAIT]);
  }
  if (startedAt !== null)
    entries.push([sourceOf('chat', channel, firstAgentId), startedAt, NO_WAIT]);
  return { id, channel, startedAt, firstAgentId, entries };
}

/** Notes in `changes`, by UTC day, how many times each entry is to be added or taken away. */
export function noteChanges(changes, before, after) {
  const net = new Map();
  for (const [entries, by] of [
    [before, -1],
    [after, 1],
  ]) {
    for (const entry of entries) {
      const key = entry.join();
      net.set(key, { entry, count: (net.get(key)?.count ?? 0) + by });
    }
  }
  for (const change of net.values()) {
    if (change.count === 0) continue;
    const day = Math.floor(change.entry[1] / DAY_MS);
    (changes.get(day) ?? changes.set(day, []).get(day)).push(change);
  }
}

/** A stored day as its `sources` and three `numbers` an entry, the first being a source's place. */
export function unpackDay(row) {
  if (!row) return { sources: [], numbers: new Float64Array() };
  // Not Buffer.from, whose small buffers start at addresses that a Float64Array cannot.
  const numbers = new Float64Array(Buffer.byteLength(row.packed, 'base64') / NUMBER_BYTES);
  Buffer.from(numbers.buffer).write(row.packed, 'base64');
  return { sources: JSON.parse(row.sources), numbers };
}

export const packDay = ({ sources, numbers }) => ({
  sources: JSON.stringify(sources),
  packed: Buffer.from(numbers.buffer).toString('base64'),
});

function eachEntry({ numbers }, visit) {
  for (let at = 0; at < numbers.length; at += ENTRY_LENGTH)
    visit(numbers[at], numbers[at + 1], numbers[at + 2]);
}

/** A day with one day's list from `noteChanges` applied. */
export function changedDay(day, changes) {
  const sources = [...day.sources];
  const numbers = [];
  const toRemove = new Map();
  for (const { entry, count } of changes) {
    const [source, at, since] = entry;
    const place = sources.includes(source) ? sources.indexOf(source) : sources.push(source) - 1;
    for (let left = count; left > 0; left -= 1) numbers.push(place, at, since);
    for (let left = count; left < 0; left += 1)
      toRemove.set(at, [...(toRemove.get(at) ?? []), `${place} ${since}`]);
  }
  eachEntry(day, (place, at, since) => {
    const found = toRemove.get(at)?.indexOf(`${place} ${since}`) ?? -1;
    if (found === -1) numbers.push(place, at, since);
    else toRemove.get(at).splice(found, 1);
  });
  return { sources, numbers: Float64Array.from(numbers) };
}
