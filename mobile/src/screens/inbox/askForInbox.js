import { api } from '../../redux/api';
import '../../redux/endpoints/agents';
import '../../redux/endpoints/channels';
import '../../redux/endpoints/conversations';
import '../../redux/endpoints/forYou';
import '../../redux/endpoints/labels';
import { selectInboxFilters } from '../../redux/inboxFilters';
import { selectMe } from '../../redux/session';
import { countedBy } from './useInboxCounts';

/**
 * Starts the Inbox's queries before it is drawn. Each shows its saved answer at once, so the first
 * frame is whole and is not drawn a second time.
 */
export const askForInbox = () => (dispatch, getState) => {
  if (!selectMe(getState())) return;
  const filters = selectInboxFilters(getState());
  const ask = (name, argument) => dispatch(api.util.prefetch(name, argument, {}));

  ask('inbox', { ...filters, q: '' });
  ask('inboxCounts', countedBy(filters));
  for (const name of ['agents', 'channels', 'labels', 'forYou']) ask(name);
};
