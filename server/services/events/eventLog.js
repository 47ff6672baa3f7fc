import * as z from 'zod';
import { ApiError } from '../../core/errors.js';

const KEPT_MS = 30 * 86_400_000;
const DELETED_AT_ONCE = 500;

export const eventCount = z.coerce.number().int().min(0);

/** The event as clients get it. Its data is stored as JSON, so nothing is serialised again. */
export const frameOf = ({ type, cursor, data }) =>
  `{"type":"${type}","cursor":${cursor},"data":${data}}`;

export const isVisibleTo = (event, agentId) => event.onlyFor === null || event.onlyFor === agentId;

/** Whether more may follow a page of the log that was read with this `limit`. */
export const hasMore = (events, limit) =>
  events.length === limit || events.at(-1)?.endsEarly === true;

export const latestCursor = async ({ store }, orgId) =>
  (await store.read(orgId).organization.get()).cursor;

/**
 * The events that follow `since`. Null when the log no longer reaches back (or forward) to it, or
 * holds more of them than the `maxEvents` that the client is willing to replay.
 */
export async function eventsAfter(context, orgId, { since, maxEvents }, limit) {
  // Read first: an event committed between the two queries must not look like a gap.
  const latest = await latestCursor(context, orgId);
  if (since === latest) return [];
  if (latest - since > (maxEvents ?? Infinity)) return null;
  const events = await context.store.read(orgId).events.after(since, limit);
  return events[0]?.cursor === since + 1 ? events : null;
}

/** A page of catch-up for a client without a socket, as JSON text. */
export async function eventPage(context, agent, { limit, ...place }) {
  const events = await eventsAfter(context, agent.orgId, place, limit + 1);
  if (!events) throw new ApiError(410, 'events_expired');

  const page = events.slice(0, limit);
  const frames = page.filter((event) => isVisibleTo(event, agent.id)).map(frameOf);
  return `{"items":[${frames}],"nextCursor":${hasMore(events, limit + 1) ? page.at(-1).cursor : null}}`;
}

/**
 * Deletes one batch of each organization's expired events, and tells whether any are left. Only the
 * log's start is ever cut, so it has no holes even if the clock has jumped.
 */
export async function deleteExpiredEvents({ store, clock }) {
  let isAnyLeft = false;
  for (const { id } of await store.installation().organizations.cursors()) {
    const oldest = await store.read(id).events.oldest(DELETED_AT_ONCE);
    const firstKept = oldest.findIndex(({ createdAt }) => createdAt > clock() - KEPT_MS);
    const expired = firstKept === -1 ? oldest : oldest.slice(0, firstKept);
    if (expired.length === 0) continue;
    await store.transaction(id, ({ events }) => events.removeThrough(expired.at(-1).cursor));
    isAnyLeft ||= expired.length === DELETED_AT_ONCE;
  }
  return isAnyLeft;
}
