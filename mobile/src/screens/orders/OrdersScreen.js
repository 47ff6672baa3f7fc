import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListCard from '../../components/ListCard';
import PagedList from '../../components/PagedList';
import Pair from '../../components/Pair';
import SearchBox from '../../components/SearchBox';
import { besideScrollbar, TABLE_ROW_HEIGHT } from '../../components/Table';
import { useIsDesk } from '../../hooks/useIsWide';
import { useTexts } from '../../i18n/texts';
import ListScreen from '../panes/ListScreen';
import ExportButton from './ExportButton';
import OrderFilters from './OrderFilters';
import OrderRow from './OrderRow';
import { OrdersTableHead, OrdersTableRow } from './OrdersTable';
import { useOrderList } from './useOrderList';
import { useOrderSums } from './useOrderSums';

const CARD_HEIGHT = 88;

const renderRow = ({ item }) => (
  <ListCard>
    <OrderRow order={item} title={item.customer.name} />
  </ListCard>
);

const renderTableRow = ({ item }) => <OrdersTableRow order={item} />;

export default function OrdersScreen() {
  const { t } = useTexts();
  const { list, filters, isFiltered, search, setSearch, chosen, choose } = useOrderList();
  const isDesk = useIsDesk();
  const empty = isFiltered
    ? { title: t('common.noResults') }
    : { title: t('orders.empty'), hint: t('orders.emptyHint') };

  return (
    <ListScreen icon={ClipboardList} prompt={t('panes.chooseOrder')}>
      <Pair>
        <Header title={t('tabs.Orders')} subtitle={useOrderSums(filters) || ' '}>
          <ExportButton filters={filters} />
        </Header>
        <SearchBox label={t('orders.search')} value={search} onChange={setSearch} />
      </Pair>
      <OrderFilters chosen={chosen} choose={choose} />
      {isDesk ? <OrdersTableHead /> : null}
      <PagedList
        // Another filter starts at the top.
        key={JSON.stringify(filters)}
        {...list}
        style={isDesk ? besideScrollbar : undefined}
        rowHeight={isDesk ? TABLE_ROW_HEIGHT : CARD_HEIGHT}
        renderItem={isDesk ? renderTableRow : renderRow}
        empty={<EmptyState icon={ClipboardList} {...empty} />}
      />
    </ListScreen>
  );
}
