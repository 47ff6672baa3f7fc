import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { weekdays } from '../../../../rules/days.js';
import AppText from '../../components/AppText';
import { useTexts } from '../../i18n/texts';
import { colors } from '../../theme/tokens';
import Chart, { CHART_HEIGHT } from './Chart';

const HOURS = 24;
const ROW = CHART_HEIGHT / weekdays.length;
const FAINTEST = 0.15;

const drawCells = ({ shares, step, told }) =>
  shares.map((share, at) => (
    <Rect
      key={at}
      x={(at % HOURS) * step + 1}
      y={Math.floor(at / HOURS) * ROW + 1}
      width={Math.max(0, step - 2)}
      height={ROW - 2}
      rx={2}
      fill={share > 0 ? colors.accent : colors.border}
      fillOpacity={share > 0 ? FAINTEST + share * (1 - FAINTEST) : 1}
      stroke={at === told ? colors.text : 'none'}
    />
  ));

const clockTime = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** The 168 hours of the week, brighter where the figure is higher. */
export default function WeekGrid({ hours, figure }) {
  const { t } = useTexts();
  const dayNames = weekdays.map((day) => t(`reports.weekdays.${day}`));
  return (
    <Chart
      title={t('reports.byHour')}
      lines={hours}
      figure={figure}
      columns={HOURS}
      nameOf={(at) => `${dayNames[Math.floor(at / HOURS)]} ${clockTime(at % HOURS)}`}
      draw={drawCells}
      marks={[0, 12, HOURS].map(clockTime)}
      side={
        <View>
          {dayNames.map((name) => (
            <AppText
              key={name}
              variant="tiny"
              color="muted"
              allowFontScaling={false}
              style={styles.day}
            >
              {name}
            </AppText>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ day: { lineHeight: ROW } });
