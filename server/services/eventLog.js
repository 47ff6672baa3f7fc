import { Refusal } from '../core/errors.js';

/** The event as it goes on the wire. Its data is stored as JSON, so nothing is serialised again. */
export const frameOf = ({ type, cursor, data }) =>
  `{"type":"${type}","cursor":${cursor},"data":${data}}`;

export const isVisibleTo = (event, agentId) => event.onlyFor === null || event.onlyFor === agentId;

export const latestCursor = async ({ store }, orgId) =>
  (await store.read(orgId).organization.get()).cursor;

/** The events that follow `since`, or null when the log no longer reaches back (or forward) to it. */
export async function eventsAfter(context, orgId, since, limit) {
  // Read first: an event committed between the two queries must not look like a gap.
  const latest = await latestCursor(context, orgId);
  if (since === latest) return [];
  const events = await context.store.read(orgId).events.after(since, limit);
  return events[0]?.cursor === since + 1 ? events : null;
}

/** A page of catch-up for a client without a socket, as JSON text. */
export async function eventPage(context, agent, { since, limit }) {
  const events = await eventsAfter(context, agent.orgId, since, limit + 1);
  if (!events) throw new Refusal(410, 'events_expired');

  const page = events.slice(0, limit);
  const frames = page.filter((event) => isVisibleTo(event, agent.id)).map(frameOf);
  return `{"items":[${frames}],"nextCursor":${events.length > limit ? page.at(-1).cursor : null}}`;
}
