import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import DatePicker from '../../../components/DatePicker';
import InlineError from '../../../components/shared/InlineError';
import Row from '../../../components/Row';
import { dateAndTime } from '../../../i18n/dates';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme/tokens';

const morningOf = (day) => setHours(startOfDay(day), 9);

const timesFrom = (now) => ({
  hour: addHours(now, 1),
  later: addHours(now, 3),
  tomorrow: morningOf(addDays(now, 1)),
  // On a Sunday the next Monday is tomorrow, so next week is the one after.
  nextWeek: morningOf(nextMonday(addDays(now, 1))),
});

export default function SnoozeChoices({ onChange }) {
  const { t } = useTexts();
  const [times] = useState(() => timesFrom(new Date()));
  // Undefined until another time is asked for, and null while its field is empty.
  const [other, setOther] = useState(undefined);
  const snoozeUntil = (time) => onChange({ snooze: { until: time?.toISOString() ?? null } });

  const footer = other !== undefined && (
    <View style={styles.footer}>
      <DatePicker withTime label={t('snooze.other')} value={other} onChange={setOther} />
      <InlineError error={!isFuture(other) && { code: 'snooze_in_past' }} />
      <Button
        compact
        label={t('snooze.title')}
        disabled={!isFuture(other)}
        onPress={() => snoozeUntil(other)}
      />
    </View>
  );
  return (
    <>
      <Row label={t('snooze.untilReply')} onPress={() => snoozeUntil(null)} />
      {Object.entries(times).map(([name, time]) => (
        <Row
          key={name}
          label={t(`snooze.times.${name}`)}
          detail={dateAndTime(time)}
          onPress={() => snoozeUntil(time)}
        />
      ))}
      <Row opens label={t('snooze.other')} onPress={() => setOther(other ?? times.tomorrow)} />
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
