import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { useTexts } from '../../i18n/texts';
import { api } from '../../redux/api';
import { useInboxCountsQuery } from '../../redux/endpoints/conversations';
import { filtersChanged, FIRST_FILTERS } from '../../redux/inboxFilters';
import FoundMessages from '../search/FoundMessages';
import { useFoundMessages } from '../search/useFoundMessages';
import InboxRow from './InboxRow';
import RowSwipe from './RowSwipe';
import { useRowKeys } from './useRowKeys';
import { useInbox } from './useInbox';

// A row that moves counts as a new one, or the list would follow it to its new place.
const keyOf = ({ id, lastMessageAt, waitingSince }) => `${id} ${lastMessageAt} ${waitingSince}`;

const ROW_HEIGHT = 87;

// A common name would otherwise put the messages that were found out of reach.
const CHATS_ABOVE_MESSAGES = 4;

function NoRows({ filters: { sort, ...filters }, search }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const hasAnyChat = useInboxCountsQuery({}).data?.all > 0;
  const applied = Object.keys(filters).filter((name) => filters[name] !== FIRST_FILTERS[name]);
  const isFiltered = applied.length > 0;
  const clear = () => dispatch(filtersChanged({ ...FIRST_FILTERS, sort }));

  // An empty Mine or Waiting is good news, and no failed search.
  if (!search && isFiltered && applied.every((name) => name === 'view' || name === 'needs')) {
    return (
      <EmptyState icon={Inbox} title={t(`needs.empty.${filters.needs ?? filters.view}`)}>
        <Button kind="link" label={t('filters.clear')} onPress={clear} />
      </EmptyState>
    );
  }
  if (isFiltered || search) {
    return (
      <EmptyState icon={SearchX} title={t('common.noResults')}>
        {isFiltered ? <Button kind="link" label={t('filters.clear')} onPress={clear} /> : null}
      </EmptyState>
    );
  }
  const key = hasAnyChat ? 'inbox.allDone' : 'inbox.empty';
  return <EmptyState icon={Inbox} title={t(key)} hint={t(`${key}Hint`)} />;
}

export default function InboxList({ ref, filters, search, chosenId, triage, onOpen }) {
  const dispatch = useDispatch();
  const { rows, query, isOffline } = useInbox(filters, search);
  const { selected, toggle, act } = triage;
  const list = useRef(null);
  useImperativeHandle(ref, () => ({ rows }), [rows]);
  useRowKeys({ rows, list, chosenId, onOpen });
  const renderRow = useCallback(
    ({ item }) => (
      <RowSwipe conversation={item} isOff={isOffline || selected !== null} onAct={act}>
        <InboxRow
          conversation={item}
          isChosen={item.id === chosenId}
          isSelected={selected && item.id in selected}
          onOpen={onOpen}
          onToggle={toggle}
        />
      </RowSwipe>
    ),
    [chosenId, isOffline, selected, act, toggle, onOpen],
  );
  const { t } = useTexts();
  const found = useFoundMessages(search);
  const [widened, setWidened] = useState(null);
  const hasMessages = found.messages.length > 0;
  const isCut = hasMessages && widened !== search && rows.length > CHATS_ABOVE_MESSAGES;
  const mayHaveMessages = search !== '' && (hasMessages || !found.isSettled);
  const empty = mayHaveMessages ? null : <NoRows filters={filters} search={search} />;
  const messages = (
    <>
      {isCut ? (
        <Button kind="link" label={t('search.moreChats')} onPress={() => setWidened(search)} />
      ) : null}
      <FoundMessages found={found} title={t('search.messages')} onOpen={onOpen} />
    </>
  );

  return (
    <PagedList
      // Another filter or search starts at the top.
      key={JSON.stringify([filters, search.trim()])}
      ref={list}
      query={query}
      data={isCut ? rows.slice(0, CHATS_ABOVE_MESSAGES) : rows}
      {...(search && { ListFooterComponent: messages })}
      {...(isCut && { onEndReached: undefined })}
      keyOf={keyOf}
      rowHeight={ROW_HEIGHT}
      onPull={() => dispatch(api.util.invalidateTags(['conversation']))}
      renderItem={renderRow}
      empty={empty}
      {...(isOffline && { ListEmptyComponent: empty })}
    />
  );
}
