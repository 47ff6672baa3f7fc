import { cursorFound, selectCursor, selectWipes } from '../redux/connection';
import { frameAction } from '../redux/serverFrames';

/** Further behind than this, loading the lists again is quicker than a replay. */
export const MAX_EVENTS = 5000;

/** The device's place in the server's event log, and the way to move it without a socket. */
export function followLog({ dispatch, getState }, { http }) {
  const cursor = () => selectCursor(getState());
  const wipes = () => selectWipes(getState());
  let finding = null;

  /** The socket and HTTP may both bring an event; it is dispatched once. */
  function take(frames, isCatchUp) {
    for (const frame of frames) {
      if (!(frame.cursor <= cursor())) dispatch(frameAction(frame, isCatchUp));
    }
  }

  async function askForLatest() {
    const before = wipes();
    const latest = await http.request({ url: '/events/latest' });
    if (wipes() === before) dispatch(cursorFound(latest.cursor));
  }

  /** An empty cache takes its cursor before it loads anything, so no change can fall in between. */
  async function findCursor() {
    while (cursor() === null) await (finding ??= askForLatest().finally(() => (finding = null)));
    return cursor();
  }

  async function poll() {
    let since = await findCursor();
    const before = wipes();
    const pageAfter = () =>
      http
        .request({ url: '/events', params: { since, maxEvents: MAX_EVENTS } })
        .catch((problem) => {
          if (problem.status !== 410) throw problem;
          return { items: [{ type: 'reset' }] };
        });

    for (;;) {
      const { items, nextCursor } = await pageAfter();
      if (wipes() === before) take(items, true);
      if (wipes() !== before) return poll();
      if (!nextCursor) return take([{ type: 'ready', data: { cursor: since, isPolled: true } }]);
      since = nextCursor;
    }
  }

  return { take, findCursor, poll };
}
