import { useInboxCountsQuery } from '../../redux/endpoints/conversations';
import { FIRST_FILTERS } from '../../redux/inboxFilters';

/** Under the first filters, the counts share the tab's request. */
export const countedBy = ({ sort, view, ...filters }) => ({
  ...filters,
  view: view === FIRST_FILTERS.view ? undefined : view,
});

/** The counts beside the filters. */
export const useInboxCounts = (filters) => useInboxCountsQuery(countedBy(filters)).currentData;
