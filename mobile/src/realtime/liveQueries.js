import { allTags, api, liveTags } from '../redux/api';
import { selectCursor } from '../redux/connection';
import { fromServer } from '../redux/serverFrames';
import { cacheWiped } from '../redux/session';

const tagOf = ({ type }) => /^server\/(\w+)\./.exec(type)?.[1];

/** Keeps cached queries in step with the server's events, on screens that are closed too. */
export function keepQueriesLive({ startListening }) {
  startListening({
    predicate: (action) => liveTags.includes(tagOf(action)),
    effect: (action, { dispatch }) => dispatch(api.util.invalidateTags([tagOf(action)])),
  });

  startListening({
    actionCreator: cacheWiped,
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState()),
  });

  startListening({
    type: fromServer('reset'),
    effect: (_action, { dispatch }) => dispatch(cacheWiped()),
  });

  // What was loaded before the first socket was ready may have missed an event.
  startListening({
    type: fromServer('ready'),
    effect(_action, { dispatch, getOriginalState }) {
      if (selectCursor(getOriginalState()) === null) dispatch(api.util.invalidateTags(allTags));
    },
  });
}
