import { parseISO } from 'date-fns/parseISO';
import { Path } from 'react-native-svg';
import { fullDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { colors } from '../../theme/tokens';
import Chart, { CHART_HEIGHT } from './Chart';

const WIDEST_BAR = 40;

/** All the bars are one path, so that a year draws as quickly as a week. */
function drawBars({ shares, step, told }) {
  const width = Math.min(WIDEST_BAR, step > 3 ? step * 0.7 : step);
  const bar = (share, at) =>
    `M${(at + 0.5) * step - width / 2} ${CHART_HEIGHT}h${width}v${-Math.max(1, share * CHART_HEIGHT)}h${-width}z`;
  return (
    <>
      <Path d={shares.map(bar).join('')} fill={colors.accent} />
      {told === false ? null : <Path d={bar(shares[told], told)} fill={colors.text} />}
    </>
  );
}

export default function DayChart({ days, figure }) {
  const { t } = useTexts();
  const nameOf = (at) => fullDate(parseISO(days[at].date));
  return (
    <Chart
      title={t('reports.byDay')}
      lines={days}
      figure={figure}
      columns={days.length}
      nameOf={nameOf}
      draw={drawBars}
      marks={[...new Set([0, days.length - 1])].map(nameOf)}
    />
  );
}
