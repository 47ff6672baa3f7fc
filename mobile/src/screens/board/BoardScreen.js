import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState } from 'react';
import { periods } from '../../../../rules/orders.js';
import { ChipBar, ChipChoice } from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import { useBoardQuery } from '../../redux/endpoints/orders';
import ReportsButton from '../reports/ReportsButton';
import BoardRow from './BoardRow';

const renderRow = ({ item }) => <BoardRow standing={item} />;
const agentOf = ({ agentId }) => agentId;
// The list stays at its ranks when agents overtake each other.
const placeOf = (_standing, index) => String(index);

/** No event says that a new month has begun. Apart, so that leaving the Board does not redraw it. */
function RefetchOnReturn({ period }) {
  const { refetch } = useBoardQuery(period);
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (isOnScreen) refetch();
  }, [isOnScreen, period, refetch]);
  return null;
}

export default function BoardScreen() {
  const { t } = useTexts();
  const { money } = useMoney();
  const [period, setPeriod] = useState('month');
  const query = useBoardQuery(period);

  return (
    <Screen>
      <Header title={t('tabs.Board')} subtitle={t('board.rule', { unit: money(1) })}>
        <ReportsButton />
      </Header>
      <ChipBar>
        <ChipChoice
          label={t('board.period')}
          options={periods.map((value) => ({ value, label: t(`board.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </ChipBar>
      <PagedList
        query={query}
        data={query.currentData?.items ?? []}
        idOf={agentOf}
        renderItem={renderRow}
        keyOf={placeOf}
        empty={<EmptyState icon={Trophy} title={t(`board.empty.${period}`)} />}
      />
      <RefetchOnReturn period={period} />
    </Screen>
  );
}
