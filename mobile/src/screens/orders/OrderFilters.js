import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { memo, useState } from 'react';
import { orderSources, orderStatuses } from '../../../../rules/orders.js';
import { Chip, ChipBar } from '../../components/Chips';
import Pair from '../../components/Pair';
import { fullDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import DaysSheet from './DaysSheet';

const NO_DAYS = { day: undefined, from: undefined, to: undefined };

/** At most one of `values` is chosen; a second tap clears it. */
function Filter({ values, texts, chosen, onChange }) {
  const { t } = useTexts();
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

function OrderFilters({ chosen, choose }) {
  const { t } = useTexts();
  const [isChoosingDays, setIsChoosingDays] = useState(false);
  const { from, to } = chosen;
  const days = [...new Set([from, to])].map((day) => (day ? fullDate(parseISO(day)) : '…'));
  const of = (name, values, texts) => (
    <Filter
      values={values}
      texts={texts}
      chosen={chosen[name]}
      onChange={(value) => choose({ ...(name === 'day' && NO_DAYS), [name]: value })}
    />
  );

  return (
    <>
      <Pair>
        <ChipBar>
          {of('mark', ['toDispatch', 'dispatched'], 'orders.marks')}
          {of('day', ['today', 'yesterday'], 'common')}
          <Chip
            icon={Calendar}
            label={from || to ? days.join(' – ') : t('orders.days')}
            chosen={Boolean(from || to)}
            onPress={() => setIsChoosingDays(true)}
          />
        </ChipBar>
        <ChipBar>
          {of('status', orderStatuses, 'orders.statuses')}
          {of('source', orderSources, 'orders.sources')}
        </ChipBar>
      </Pair>
      {isChoosingDays ? (
        <DaysSheet
          days={{ from, to }}
          onChoose={(picked) => choose({ ...NO_DAYS, ...picked })}
          onClose={() => setIsChoosingDays(false)}
        />
      ) : null}
    </>
  );
}

export default memo(OrderFilters);
