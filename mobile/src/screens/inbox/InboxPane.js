import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChannelHealth from '../../components/shared/ChannelHealth';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import MenuChip from '../../components/MenuChip';
import Pair from '../../components/Pair';
import SearchBox from '../../components/SearchBox';
import { useTexts } from '../../i18n/texts';
import { selectInboxFilters } from '../../redux/inboxFilters';
import { space } from '../../theme/tokens';
import ForYouButton from '../forYou/ForYouButton';
import { useForYouKeptFresh } from '../forYou/useForYou';
import ShortcutsSheet from '../shortcuts/ShortcutsSheet';
import { useShortcuts } from '../shortcuts/useShortcuts';
import FilterChips from './FilterChips';
import FiltersSheet, { StatusFilterSheet } from './FiltersSheet';
import InboxList from './InboxList';
import InboxNotices from './InboxNotices';
import SelectionBar from './selection/SelectionBar';
import { useTriage } from './selection/useTriage';

/** Closed chats are hidden at first, but not from a search, unless the agent then asks for that. */
function useSearchFilters(search) {
  const chosen = useSelector(selectInboxFilters);
  const [isStatusMeant, setIsStatusMeant] = useState(false);
  if (isStatusMeant && !search) setIsStatusMeant(false);
  const isWidened = search !== '' && !isStatusMeant && chosen.status === 'active';
  const filters = useMemo(
    () => (isWidened ? { ...chosen, status: undefined } : chosen),
    [chosen, isWidened],
  );
  return [filters, () => setIsStatusMeant(true)];
}

function InboxPane({ chosenId, onOpen }) {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const [filters, keepStatus] = useSearchFilters(search);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const searchBox = useRef(null);
  const list = useRef(null);
  const triage = useTriage();
  const status = t(`inbox.statuses.${filters.status ?? 'any'}`);
  useForYouKeptFresh();
  useShortcuts({
    search: () => searchBox.current?.focus(),
    help: () => setSheet('shortcuts'),
    leaveField: ({ target }) => target.blur(),
  });

  return (
    <>
      {triage.selected ? (
        <SelectionBar
          count={Object.keys(triage.selected).length}
          isBusy={triage.isBusy}
          onAction={(action) => triage.act(action, Object.values(triage.selected))}
          onSelectAll={() => triage.select(list.current.rows)}
          onEnd={() => triage.select(null)}
        />
      ) : (
        <Pair>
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
            <ForYouButton />
          </Header>
          <View style={styles.search}>
            <View style={styles.box}>
              <SearchBox
                ref={searchBox}
                label={t('inbox.search')}
                value={typed}
                onChange={setTyped}
              />
            </View>
            <IconButton
              icon={ListChecks}
              label={t('selection.start')}
              onPress={() => triage.select([])}
            />
          </View>
        </Pair>
      )}
      <FilterChips filters={filters} isCounted={!search} />
      <ChannelHealth />
      <InboxNotices onOpen={onOpen} />
      <InboxList ref={list} {...{ filters, search, chosenId, triage, onOpen }} />
      {sheet === 'status' ? (
        <StatusFilterSheet filters={filters} onChosen={keepStatus} onClose={close} />
      ) : null}
      {sheet === 'filters' ? <FiltersSheet filters={filters} onClose={close} /> : null}
      {sheet === 'shortcuts' ? <ShortcutsSheet onClose={close} /> : null}
      {triage.sheets}
    </>
  );
}

export default memo(InboxPane);

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingRight: space.lg },
  box: { flex: 1, marginRight: -space.md },
});
