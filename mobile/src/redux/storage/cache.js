import { persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { selectCursor } from '../connection';
import { selectMe } from '../session';
import { fromParts, intoParts, partNames } from './cacheParts';
import { fromFormat1 } from './fromFormat1';

const PREFIX = 'cache/';
const INDEX = `${PREFIX}index`;
/** Raise this when the shape of anything cached changes, and say how to read the older one. */
const FORMAT = 2;
const READERS = { 1: fromFormat1, [FORMAT]: (state) => state };

/**
 * The offline cache, as a storage engine for redux-persist. The index holds the cursor and is
 * written after the parts, so wherever a write is cut short the cursor is not ahead of them.
 */
export function createCache({ storage, timings, newId, onOtherTabWrite }) {
  const written = new Map();
  let index = null;
  let unsaved = null;
  let timer = null;
  let saving = Promise.resolve();
  let isStarted = false;

  async function read() {
    const keys = ['index', ...partNames];
    const texts = await Promise.all(keys.map((name) => storage.getItem(PREFIX + name)));
    const { format, cursor } = JSON.parse(texts[0]) ?? {};
    if (!READERS[format] || !Number.isInteger(cursor)) return undefined;

    const parts = new Map(keys.map((name, at) => [name, texts[at]]));
    const state = READERS[format](fromParts(parts));
    index = texts[0];
    // An older format's parts are all written again before an index names them as this one's.
    if (format === FORMAT) for (const name of partNames) written.set(name, parts.get(name));
    return { ...state, connection: { cursor } };
  }

  async function write(state) {
    const [agentId, cursor] = [selectMe(state)?.id, selectCursor(state)];
    const isEmpty = !agentId || cursor === null;
    // Parts from another tab, or from another sign-in, must never be read as one with ours.
    if (isEmpty || written.size === 0 || (await storage.getItem(INDEX)) !== index) {
      written.clear();
      await storage.removeItem(INDEX);
    }
    if (isEmpty) {
      await Promise.all(partNames.map((name) => storage.removeItem(PREFIX + name)));
      return;
    }

    let hasChanged = false;
    for (const [name, items] of intoParts(state)) {
      const text = `[${items}]`;
      if (text === written.get(name)) continue;
      await storage.setItem(PREFIX + name, text);
      written.set(name, text);
      hasChanged = true;
    }
    if (!hasChanged && JSON.parse(index).cursor === cursor) return;
    index = JSON.stringify({ format: FORMAT, agentId, cursor, stamp: newId() });
    await storage.setItem(INDEX, index);
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    const state = isStarted && unsaved;
    if (!state) return saving;
    unsaved = null;
    // A full disk costs the cache and nothing else; the next write starts afresh.
    return (saving = saving.then(() => write(state)).catch(() => written.clear()));
  }

  async function setItem(_key, state) {
    // redux-persist goes on changing this object, a slice at a time; only now is it all of one moment.
    unsaved = { ...state };
    if (!isStarted) return;
    if (selectMe(state)) timer ??= setTimeout(flush, timings.cacheMs);
    else await flush();
  }

  // While another tab keeps the cache fresh, this one stands back.
  const stopWatching = onOtherTabWrite((key) => {
    if (!key.startsWith(PREFIX)) return;
    written.clear();
    clearTimeout(timer);
    timer = setTimeout(flush, timings.cacheMs * (3 + 2 * Math.random()));
  });

  return {
    around: (reducer) =>
      persistReducer(
        {
          key: 'cache',
          // The session and the queue are stored elsewhere; here they decide what is kept.
          whitelist: [
            'connection',
            'conversations',
            'messages',
            'savedQueries',
            'session',
            'sendQueue',
          ],
          // A damaged cache reads as none.
          storage: { getItem: () => read().catch(() => undefined), setItem },
          serialize: false,
          deserialize: false,
          stateReconciler: autoMergeLevel2,
          timeout: 0,
        },
        reducer,
      ),

    /** Whether what was read is from another sign-in than this agent's. */
    isForeignTo: (agent) => index !== null && JSON.parse(index).agentId !== agent?.id,
    start: () => (isStarted = true),
    flush,
    stop() {
      isStarted = false;
      clearTimeout(timer);
      stopWatching();
    },
  };
}
