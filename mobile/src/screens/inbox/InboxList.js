import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { api } from '../../redux/api';
import { useInboxCountsQuery } from '../../redux/endpoints/inboxSettings';
import { filtersChanged, FIRST_FILTERS } from '../../redux/inboxFilters';
import InboxRow from './InboxRow';
import { useInbox } from './useInbox';

// A row that moves counts as a new one, or the list would follow it to its new place.
const keyOf = ({ id, lastMessageAt, waitingSince }) => `${id} ${lastMessageAt} ${waitingSince}`;

function NoRows({ filters: { sort, ...filters }, search }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasAnyChat = useInboxCountsQuery({}).data?.all > 0;
  const isFiltered = Object.entries(filters).some(([name, value]) => value !== FIRST_FILTERS[name]);

  if (isFiltered || search) {
    const clear = () => dispatch(filtersChanged({ ...FIRST_FILTERS, sort }));
    return (
      <EmptyState icon={SearchX} title={t('common.noResults')}>
        {isFiltered ? <Button kind="link" label={t('filters.clear')} onPress={clear} /> : null}
      </EmptyState>
    );
  }
  const key = hasAnyChat ? 'inbox.allDone' : 'inbox.empty';
  return <EmptyState icon={Inbox} title={t(key)} hint={t(`${key}Hint`)} />;
}

export default function InboxList({ filters, search, chosenId, onOpen }) {
  const dispatch = useDispatch();
  const { rows, query, isOffline } = useInbox(filters, search);
  const renderRow = useCallback(
    ({ item }) => <InboxRow conversation={item} isChosen={item.id === chosenId} onOpen={onOpen} />,
    [chosenId, onOpen],
  );
  const empty = <NoRows filters={filters} search={search} />;

  return (
    <PagedList
      // Another filter, or a search, starts at the top.
      key={JSON.stringify([filters, search !== ''])}
      query={query}
      data={rows}
      keyOf={keyOf}
      onPull={() => dispatch(api.util.invalidateTags(['conversation']))}
      renderItem={renderRow}
      empty={empty}
      {...(isOffline && { ListEmptyComponent: empty })}
    />
  );
}
