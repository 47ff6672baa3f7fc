import { createAppStore } from '../src/createAppStore';
import { device } from '../src/device';

// The console shows no chats, so it follows no events: an open socket would count as being at work.
const withoutEvents = () => ({
  findCursor: async () => null,
  send: () => false,
  ask: async () => null,
  noteOutcome() {},
  start() {},
  stop() {},
});

/** The app's own store and storage, so that the two pages share one sign-in and one language. */
export const { store, persistor } = createAppStore(device, withoutEvents);
