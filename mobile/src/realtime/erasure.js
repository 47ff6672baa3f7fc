import { api, allTags } from '../redux/api';
import { recordsErased } from '../redux/erased';
import { fromServer } from '../redux/serverFrames';
import { cacheWiped } from '../redux/session';

/** Takes whatever this device holds of an erased customer off it. */
export function followErasures({ dispatch }, { device, http, stored, listeners }) {
  const { startListening } = listeners;

  function forget(ids) {
    dispatch(recordsErased(ids));
    return Promise.all([stored.removeAbout(ids), device.clearCachedMedia()]);
  }

  startListening({
    type: fromServer('customer.erased'),
    async effect({ payload: { id, conversationIds } }) {
      const ids = [id, ...conversationIds];
      await Promise.allSettled([forget(ids), ...dispatch(api.util.getRunningQueriesThunk())]);
      // Again, since an answer from before the erasure may have been on its way.
      dispatch(api.util.invalidateTags(allTags));
      dispatch(recordsErased(ids));
    },
  });

  // A device that starts afresh has skipped events, and its drafts and notifications outlive its cache.
  let hasSkippedEvents = false;
  startListening({ actionCreator: cacheWiped, effect: () => void (hasSkippedEvents = true) });
  startListening({
    type: fromServer('ready'),
    async effect() {
      if (!hasSkippedEvents) return;
      hasSkippedEvents = false;
      try {
        const { ids } = await http.request({ url: '/erasures' });
        if (ids.length > 0) await forget(ids);
      } catch {
        hasSkippedEvents = true;
      }
    },
  });
}
