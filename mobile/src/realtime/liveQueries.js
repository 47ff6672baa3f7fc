import { api, liveTags } from '../redux/api';
import { fromServer } from '../redux/serverFrames';
import { cacheWiped } from '../redux/session';

const tagOf = ({ type }) => /^server\/(\w+)\./.exec(type)?.[1];

/** Keeps queries in step with the server's events. One that no screen shows loads when next shown. */
export function keepQueriesLive({ dispatch, getState }, { device, listeners }) {
  const { startListening } = listeners;
  const stale = new Set();
  const resting = new Map();

  /** A burst of events of one kind costs a refetch at its start and one at its end. */
  function refetch(tag) {
    if (resting.has(tag) || !stale.delete(tag)) return;
    const wake = () => resting.delete(tag) && refetch(tag);
    resting.set(tag, setTimeout(wake, device.timings.refetchMs));
    dispatch(api.util.invalidateTags([tag]));
  }

  function retryFailed() {
    for (const { status, endpointName, originalArgs } of Object.values(getState().api.queries)) {
      if (status !== 'rejected') continue;
      const again = { subscribe: false, forceRefetch: true };
      dispatch(api.endpoints[endpointName].initiate(originalArgs, again));
    }
  }

  startListening({
    predicate: (action) => liveTags.includes(tagOf(action)),
    effect(action) {
      stale.add(tagOf(action));
      if (!action.meta.isCatchUp) refetch(tagOf(action));
    },
  });

  startListening({
    type: fromServer('ready'),
    effect() {
      retryFailed();
      stale.forEach(refetch);
    },
  });

  startListening({ actionCreator: cacheWiped, effect: () => dispatch(api.util.resetApiState()) });
  startListening({
    type: fromServer('reset'),
    // After an erasure this app drops only that customer, so nobody's open form is lost.
    effect: ({ payload }) => void (payload?.isErasure || dispatch(cacheWiped())),
  });

  return { stop: () => resting.forEach((timer) => clearTimeout(timer)) };
}
