import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createLink } from '../realtime/link';
import { keepQueriesLive } from '../realtime/liveQueries';
import { drainQueue } from '../realtime/sending';
import { api } from './api';
import { createHttp } from './http';
import { leave } from './signingIn';
import { slices } from './slices';

function reducerOf({ slice, stored, wipedBy }, storage) {
  const reducer = (state, action) =>
    slice.reducer(wipedBy?.match(action) ? undefined : state, action);
  return [
    slice.name,
    stored ? persistReducer({ key: slice.name, storage, timeout: 0 }, reducer) : reducer,
  ];
}

/** The whole app but its screens. Thunks and listeners get `{device, http, link}` as their extra. */
export function createAppStore(device) {
  const extra = { device, http: createHttp(device, (code) => store.dispatch(leave(code))) };
  const listeners = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: {
      ...Object.fromEntries(slices.map((entry) => reducerOf(entry, device.storage))),
      [api.reducerPath]: api.reducer,
    },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  extra.link = createLink(store, extra);
  keepQueriesLive(listeners);
  drainQueue(store, extra);
  return { store, persistor: persistStore(store), stop: extra.link.stop };
}
