import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../../rules/channels.js';
import AppText from '../../components/AppText';
import ChannelMark from '../../components/ChannelMark';
import MenuChip from '../../components/MenuChip';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsWide } from '../../hooks/useIsWide';
import { fullDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import Breakdown from './Breakdown';
import DayChart from './DayChart';
import { Tile, Tiles } from './Tile';
import { figureNames, useFigures } from './useFigures';
import WeekGrid from './WeekGrid';

const spanOf = ({ from, to }) =>
  [...new Set([from, to])].map((date) => fullDate(parseISO(date))).join(' – ');

/** A period's figures. The chosen one is charted, and `only` narrows all to an agent or a channel. */
function Report({ report, only, onNarrow }) {
  const { t } = useTexts();
  const { show, compare } = useFigures();
  const isWide = useIsWide();
  // The charts and tables are most of the work, and lie below the figures.
  const hasPainted = useHasPainted();
  const [charted, setCharted] = useState('newChats');
  const { team, previous, answerWithinMinutes } = report;

  const groups = {
    agentId: report.agents.map((line) => ({ key: line.agentId, name: line.displayName, line })),
    channel: report.channels.map((line) => ({
      key: line.channel,
      name: channelLimits[line.channel].label,
      leading: <ChannelMark channel={line.channel} />,
      line,
    })),
  };
  const isShown = (field) => (row) => !only[field] || row.key === only[field];
  const narrow = (field, key) => onNarrow({ ...only, [field]: only[field] ? undefined : key });
  const labelOf = (name) =>
    name === 'answeredInTime' && answerWithinMinutes
      ? t('reports.within', { minutes: answerWithinMinutes })
      : t(`reports.figures.${name}`);

  return (
    <>
      <View style={styles.head}>
        <View style={styles.dates}>
          <AppText role="heading" aria-level={2} variant="heading">
            {spanOf(report)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('reports.comparedWith', { dates: spanOf(previous) })}
          </AppText>
        </View>
        {Object.entries(groups)
          .filter(([field]) => only[field])
          .map(([field, rows]) => (
            <MenuChip
              key={field}
              tone="cyan"
              ending={X}
              label={rows.find(isShown(field))?.name ?? t('reports.by.agentId')}
              onPress={() => narrow(field)}
            />
          ))}
      </View>
      <Tiles role="radiogroup" aria-label={t('reports.charted')}>
        {figureNames.map((name) => (
          <Tile
            key={name}
            role="radio"
            aria-checked={name === charted}
            chosen={name === charted}
            width={isWide ? 200 : 140}
            label={labelOf(name)}
            value={show(name, team[name])}
            {...compare(name, team[name], previous.team[name])}
            onPress={() => setCharted(name)}
          />
        ))}
      </Tiles>
      <AppText variant="caption" color="muted">
        {t(`reports.meanings.${charted}`)}
      </AppText>
      {hasPainted ? (
        <>
          <View style={[styles.charts, isWide && styles.beside]}>
            <View style={isWide && styles.half}>
              <DayChart days={report.days} figure={charted} />
            </View>
            <View style={isWide && styles.half}>
              <WeekGrid hours={report.hours} figure={charted} />
            </View>
          </View>
          {Object.entries(groups).map(([field, rows]) => (
            <Breakdown
              key={field}
              title={t(`reports.by.${field}`)}
              rows={rows.filter(isShown(field))}
              onChoose={(key) => narrow(field, key)}
            />
          ))}
        </>
      ) : null}
    </>
  );
}

export default memo(Report);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  dates: { flexGrow: 1, flexShrink: 1 },
  charts: { gap: space.lg },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
