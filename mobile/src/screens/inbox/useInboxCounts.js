import { useInboxCountsQuery } from '../../redux/endpoints/conversations';
import { FIRST_FILTERS } from '../../redux/inboxFilters';

/** The counts beside the filters. Under the first filters they share the tab's request. */
export function useInboxCounts({ sort, view, ...filters }) {
  return useInboxCountsQuery({ ...filters, view: view === FIRST_FILTERS.view ? undefined : view })
    .currentData;
}
