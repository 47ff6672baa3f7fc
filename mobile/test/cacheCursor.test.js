import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createCache } from '../src/redux/storage/cache';
import { newDevice } from './support/device';

const session = { agent: { id: 'mai' } };

/** The state once the log's event `cursor`, a chat's message of the same number, has been taken. */
const stateAt = (cursor) => ({
  connection: { cursor },
  conversations: { byId: { c1: { id: 'c1', lastSeq: cursor } } },
  messages: { byConversation: { c1: [{ conversationId: 'c1', seq: cursor }] } },
  savedQueries: { answers: [] },
  sendQueue: { byClientId: {} },
  session,
});

async function openCache(device) {
  const cache = createCache(device);
  const reducer = (state = stateAt(0), { cursor }) => (cursor ? stateAt(cursor) : state);
  const store = configureStore({ reducer: cache.around(reducer), middleware: () => [] });
  await new Promise((resolve) => persistStore(store, null, resolve));
  global.afterThisTest(cache.stop);
  return { cache, store };
}

// redux-persist takes up a new state one slice at each tick of a timer.
test.each([1, 2, 3, 4, 5, 6])(
  'a save %i ticks after an event stores no cursor ahead of the messages',
  async (ticks) => {
    const interval = jest.spyOn(global, 'setInterval').mockReturnValue(1);
    global.afterThisTest(() => interval.mockRestore());
    const tick = (times) => Array.from({ length: times }, () => interval.mock.lastCall[0]());
    const device = newDevice();
    const { cache, store } = await openCache(device);
    cache.start();
    store.dispatch({ type: 'event', cursor: 1 });
    tick(Object.keys(store.getState()).length);

    store.dispatch({ type: 'event', cursor: 2 });
    tick(ticks);
    await cache.flush();
    cache.stop();

    const { connection, conversations, messages } = (await openCache(device)).store.getState();
    expect(connection.cursor).toBeGreaterThan(0);
    expect(conversations.byId.c1.lastSeq).toBe(connection.cursor);
    expect(messages.byConversation.c1[0].seq).toBe(connection.cursor);
  },
);
