import { eventsAfter, frameOf, hasMore, latestCursor } from './eventLog.js';
import { createReplayBudget } from './replayBudget.js';

const PAGE = 200;
const POLL_MS = 250;

/**
 * Follows the event log for this process's sockets. The poll finds whatever no signal told of, so a
 * lost one costs time and never an event.
 */
export function createFeed(context) {
  const { store, signals, log } = context;
  const rooms = new Map();
  const replay = createReplayBudget();

  function handOut(followers, events) {
    const framed = events.map((event) => ({ ...event, frame: Buffer.from(frameOf(event)) }));
    for (const follower of followers) {
      const isAllNew = framed[0]?.cursor > follower.cursor;
      const unseen = isAllNew ? framed : framed.filter((event) => event.cursor > follower.cursor);
      if (unseen.length === 0) continue;
      if (unseen[0].cursor > follower.cursor + 1) {
        follower.onGap();
        continue;
      }
      follower.cursor = unseen.at(-1).cursor;
      follower.onEvents(unseen);
    }
  }

  /** What this process has just `committed` is not read back, if it is the next page of the log. */
  async function readLog(orgId, committed) {
    const room = rooms.get(orgId);
    if (!room) return;
    room.isBehind = true;
    if (room.isReading) return;

    room.isReading = true;
    try {
      while (room.isBehind) {
        room.isBehind = false;
        const isNext = committed?.[0].cursor === room.cursor + 1 && committed.length <= PAGE;
        const events = isNext ? committed : await store.read(orgId).events.after(room.cursor, PAGE);
        room.cursor = events.at(-1)?.cursor ?? room.cursor;
        room.isBehind ||= hasMore(events, PAGE);
        handOut(room.followers, events);
      }
    } catch (err) {
      log.warn({ err }, 'could not read the event log');
    } finally {
      room.isReading = false;
    }
  }

  async function poll() {
    if (rooms.size === 0) return;
    for (const { id, cursor } of await store.installation().organizations.cursors()) {
      if (cursor > rooms.get(id)?.cursor) readLog(id);
    }
  }

  /** Tells whether more follows. The page is not returned, so that no slow reader keeps it alive. */
  async function sendPage(orgId, follower, maxEvents) {
    if (!follower.isOpen()) return false;
    const events = await eventsAfter(context, orgId, { since: follower.cursor, maxEvents }, PAGE);
    if (events) {
      handOut([follower], events);
      return hasMore(events, PAGE);
    }
    follower.cursor = await latestCursor(context, orgId);
    follower.onReset();
    return false;
  }

  /** Replays the log until the follower is level with the room, which it can then join. */
  async function catchUp(orgId, follower, maxEvents) {
    let isLevel = false;
    while (!isLevel && follower.isOpen()) {
      const isBehind = await replay(follower, () => sendPage(orgId, follower, maxEvents));
      isLevel = !isBehind && follower.cursor >= (rooms.get(orgId)?.cursor ?? 0);
      if (isLevel && follower.isOpen()) join(orgId, follower);
    }
  }

  function join(orgId, follower) {
    if (!rooms.has(orgId)) rooms.set(orgId, { cursor: follower.cursor, followers: new Set() });
    rooms.get(orgId).followers.add(follower);
    follower.onReady(follower.cursor);
    readLog(orgId);
  }

  signals.subscribe('events', readLog);
  const timer = setInterval(
    () => poll().catch((err) => log.debug({ err }, 'could not poll')),
    POLL_MS,
  );

  return {
    /**
     * Hands `follower` every event after `since`, or from now on without it, once and in order. It
     * has `onEvents(events)`, `onReset()`, `onReady(cursor)`, `onGap()`, `isOpen()`,
     * `unsentBytes()`, `drained()` and `drop()`.
     */
    async follow(orgId, { since, maxEvents }, follower) {
      follower.cursor = since ?? (await latestCursor(context, orgId));
      await catchUp(orgId, follower, maxEvents);
    },

    leave(orgId, follower) {
      const room = rooms.get(orgId);
      if (room?.followers.delete(follower) && room.followers.size === 0) rooms.delete(orgId);
    },

    stop() {
      clearInterval(timer);
      rooms.clear();
    },
  };
}
