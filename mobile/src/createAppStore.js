// First, or its start would undo the language that is read from storage.
import './i18n';
import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, persistReducer, persistStore } from 'redux-persist';
import { createConnectionManager } from './realtime/connectionManager';
import { followErasures } from './realtime/erasure';
import { fetchAhead } from './realtime/fetchAhead';
import { keepQueriesLive } from './realtime/liveQueries';
import { drainQueue } from './realtime/sender';
import { api } from './redux/api';
import { createHttp } from './redux/http';
import { followLanguage } from './redux/language';
import { saveQueries } from './redux/storage/savedQueries';
import { cacheWiped, selectMe } from './redux/session';
import { forgetDisabledAgents, leave } from './redux/signIn';
import { slices } from './redux/slices';
import { createCache } from './redux/storage/cache';
import { storeRecords, withRecord } from './redux/storage/perKeyStorage';

function reducerOf(entry, storage) {
  const { slice, stored, wipedBy } = entry;
  const reducer = (state, action) =>
    withRecord(entry, slice.reducer(wipedBy?.match(action) ? undefined : state, action), action);
  return [
    slice.name,
    stored ? persistReducer({ key: slice.name, storage, timeout: 0 }, reducer) : reducer,
  ];
}

/** The whole app but its screens. Thunks and listeners get `{device, http, link}` in their extra. */
export function createAppStore(device, connect = createConnectionManager) {
  const extra = { device, http: createHttp(device, (code) => store.dispatch(leave(code))) };
  const listeners = (extra.listeners = createListenerMiddleware({ extra }));
  const cache = createCache(device);
  const store = configureStore({
    reducer: cache.around(
      combineReducers({
        ...Object.fromEntries(slices.map((entry) => reducerOf(entry, device.storage))),
        [api.reducerPath]: api.reducer,
      }),
    ),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const withRecords = slices.filter((entry) => entry.records);
  const stored = (extra.stored = storeRecords(withRecords, store, extra));
  const link = (extra.link = connect(store, extra));
  const queries = keepQueriesLive(store, extra);
  const sender = drainQueue(store, extra);
  const ahead = fetchAhead(store, extra);
  forgetDisabledAgents(extra);
  followErasures(store, extra);
  saveQueries(store, extra);
  followLanguage(listeners);

  let persistor;
  const ready = new Promise((resolve) => {
    persistor = persistStore(store, { manualPersist: true }, resolve);
  }).then(() => {
    const me = selectMe(store.getState());
    // The app may have closed just as they signed in.
    if (me) stored.bringBack(me.id);
    if (cache.isForeignTo(me)) store.dispatch(cacheWiped());
    cache.start();
    link.start();
  });
  stored.load().finally(persistor.persist);
  // At once, or closing the app just after signing out would leave it signed in.
  listeners.startListening({
    predicate: ({ type }, state, before) => type !== FLUSH && state.session !== before.session,
    effect: () => persistor.flush(),
  });

  const save = () => Promise.all([stored.flush(), persistor.flush(), cache.flush()]);

  return {
    store,
    persistor,
    /** Resolves once storage has been read. */
    ready,
    startListening: listeners.startListening,
    /** Writes now whatever is waiting to be stored. */
    save,

    /** For work with no screen: catches up, sends the queue and saves. Tells if the server answered. */
    async sync() {
      await ready;
      await stored.flush();
      if (!selectMe(store.getState())) return false;
      const problem = await link.poll().catch((error) => error);
      if (!problem) await sender.flush();
      await save();
      return !problem;
    },

    stop() {
      listeners.clearListeners();
      for (const part of [link, sender, ahead, queries, stored, cache]) part.stop();
      store.dispatch(api.util.resetApiState());
    },
  };
}
