import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChannelHealth from '../../components/shared/ChannelHealth';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import MenuChip from '../../components/MenuChip';
import SearchBox from '../../components/SearchBox';
import { selectInboxFilters } from '../../redux/inboxFilters';
import FilterChips from './FilterChips';
import FiltersSheet, { StatusFilterSheet } from './FiltersSheet';
import InboxList from './InboxList';
import InboxNotices from './InboxNotices';
import { withSearch } from './useInbox';

function InboxPane({ chosenId, onOpen }) {
  const { t } = useTranslation();
  const filters = useSelector(selectInboxFilters);
  const [typed, setTyped] = useState('');
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const search = typed.trim();
  const status = t(`inbox.statuses.${withSearch(filters, search).status ?? 'any'}`);

  return (
    <>
      <Header title={t('tabs.Inbox')}>
        <MenuChip
          aria-label={`${t('filters.status')}: ${status}`}
          label={status}
          onPress={() => setSheet('status')}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={t('filters.title')}
          onPress={() => setSheet('filters')}
        />
      </Header>
      <ChannelHealth />
      <SearchBox label={t('inbox.search')} value={typed} onChange={setTyped} />
      <FilterChips filters={filters} isCounted={!search} />
      <InboxNotices onOpen={onOpen} />
      <InboxList filters={filters} search={search} chosenId={chosenId} onOpen={onOpen} />
      {sheet === 'status' ? <StatusFilterSheet filters={filters} onClose={close} /> : null}
      {sheet === 'filters' ? <FiltersSheet filters={filters} onClose={close} /> : null}
    </>
  );
}

export default memo(InboxPane);
