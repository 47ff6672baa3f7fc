import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usualPeriods } from '../../../../rules/reports.js';
import AboveKeyboard from '../../components/AboveKeyboard';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import InlineError from '../../components/shared/InlineError';
import SkeletonRows from '../../components/SkeletonRows';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useTexts } from '../../i18n/texts';
import { useReportQuery } from '../../redux/endpoints/reports';
import { selectOrganization } from '../../redux/session';
import { space } from '../../theme/tokens';
import ExportButton from './ExportButton';
import PeriodChoice from './PeriodChoice';
import PresentLoad from './PresentLoad';
import Report from './Report';

const REFRESH_MS = 60_000;

export default function ReportsScreen() {
  const { t } = useTexts();
  const { timezone } = useSelector(selectOrganization);
  const [periods] = useState(() => usualPeriods(Date.now(), timezone));
  const [period, setPeriod] = useState(periods.week);
  const [only, setOnly] = useState({});
  const wanted = { ...period, ...only };
  const pollingInterval = useIsOnScreen() ? REFRESH_MS : 0;
  const { data, currentData, error, refetch } = useReportQuery(wanted, { pollingInterval });
  // The last report stays, dimmed, while the next one loads.
  const report = error ? currentData : data;

  return (
    <Screen wide>
      <Header back title={t('reports.title')}>
        <ExportButton wanted={wanted} />
      </Header>
      <AboveKeyboard>
        <ScrollView contentContainerStyle={styles.content}>
          <PresentLoad />
          <PeriodChoice usual={periods} first="week" onChange={setPeriod} />
          <InlineError isAlone error={error} onRetry={refetch} />
          {report ? (
            <View aria-busy={!currentData} style={[styles.report, !currentData && styles.stale]}>
              <Report report={report} only={only} onNarrow={setOnly} />
            </View>
          ) : null}
          {report || error ? null : <SkeletonRows count={4} />}
        </ScrollView>
      </AboveKeyboard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 1040, gap: space.lg, padding: space.lg },
  report: { gap: space.lg },
  stale: { opacity: 0.5 },
});
