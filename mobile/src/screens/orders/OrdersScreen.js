import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { orderSources, orderStatuses } from '../../../../rules/orders.js';
import { Chip, ChipBar } from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListCard from '../../components/ListCard';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { narrowedList } from '../../redux/cachedLists';
import { useOrdersInfiniteQuery } from '../../redux/endpoints/orders';
import OrderRow from './OrderRow';

const renderRow = ({ item }) => (
  <ListCard>
    <OrderRow order={item} title={item.customer.name} />
  </ListCard>
);

/** At most one of `values` is chosen; a second tap clears it. */
function Filter({ values, texts, chosen, onChange }) {
  const { t } = useTranslation();
  return values.map((value) => (
    <Chip
      key={value}
      role="checkbox"
      aria-checked={value === chosen}
      label={t(`${texts}.${value}`)}
      chosen={value === chosen}
      onPress={() => onChange(value === chosen ? undefined : value)}
    />
  ));
}

export default function OrdersScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState();
  const [source, setSource] = useState();
  const list = narrowedList(
    useOrdersInfiniteQuery({ status, source }),
    useOrdersInfiniteQuery({}),
    (order) =>
      order.status === (status ?? order.status) && order.source === (source ?? order.source),
  );
  const empty =
    status || source
      ? { title: t('common.noResults') }
      : { title: t('orders.empty'), hint: t('orders.emptyHint') };

  return (
    <Screen>
      <Header title={t('tabs.Orders')} />
      <ChipBar>
        <Filter
          values={orderStatuses}
          texts="orders.statuses"
          chosen={status}
          onChange={setStatus}
        />
        <Filter values={orderSources} texts="orders.sources" chosen={source} onChange={setSource} />
      </ChipBar>
      <PagedList
        // Another filter starts at the top.
        key={`${status} ${source}`}
        {...list}
        renderItem={renderRow}
        empty={<EmptyState icon={ClipboardList} {...empty} />}
      />
    </Screen>
  );
}
