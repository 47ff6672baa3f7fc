import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListCard from '../../components/ListCard';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import ExportButton from './ExportButton';
import OrderFilters from './OrderFilters';
import OrderRow from './OrderRow';
import { useOrderList } from './useOrderList';
import { useOrderSums } from './useOrderSums';

const renderRow = ({ item }) => (
  <ListCard>
    <OrderRow order={item} title={item.customer.name} />
  </ListCard>
);

export default function OrdersScreen() {
  const { t } = useTranslation();
  const { list, filters, isFiltered, search, setSearch, chosen, choose } = useOrderList();
  const empty = isFiltered
    ? { title: t('common.noResults') }
    : { title: t('orders.empty'), hint: t('orders.emptyHint') };

  return (
    <Screen>
      <Header title={t('tabs.Orders')} subtitle={useOrderSums(filters) || ' '}>
        <ExportButton filters={filters} />
      </Header>
      <SearchBox label={t('orders.search')} value={search} onChange={setSearch} />
      <OrderFilters chosen={chosen} choose={choose} />
      <PagedList
        // Another filter starts at the top.
        key={JSON.stringify(filters)}
        {...list}
        renderItem={renderRow}
        empty={<EmptyState icon={ClipboardList} {...empty} />}
      />
    </Screen>
  );
}
