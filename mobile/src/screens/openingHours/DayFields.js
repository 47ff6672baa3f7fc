import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_SPANS_A_DAY } from '../../../../rules/inboxSettings.js';
import { readTime, USUAL_HOURS } from '../../../../rules/openingHoursForm.js';
import IconButton from '../../components/IconButton';
import { SwitchRow } from '../../components/Row';
import TextField from '../../components/TextField';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

function SpanFields({ control, name, dayName, children }) {
  const { t } = useTexts();
  const typed = useWatch({ control, name }) ?? USUAL_HOURS;
  const [from, to] = [readTime(typed.from), readTime(typed.to)];
  const isOvernight = from && to && to <= from && to !== '00:00';

  return (
    <View style={styles.span}>
      {['from', 'to'].map((end) => (
        <TextField
          key={end}
          control={control}
          name={`${name}.${end}`}
          label={t(`hours.${end}`)}
          aria-label={`${t(`hours.${end}`)}, ${dayName}`}
          hint={end === 'to' && isOvernight ? t('hours.nextDay') : null}
          keyboardType="numbers-and-punctuation"
          maxLength={8}
          style={styles.time}
        />
      ))}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

/** One weekday: closed, or open for one or more spans. */
export default function DayFields({ control, day }) {
  const { t } = useTexts();
  const name = `openingHours.value.${day}`;
  const { fields, append, remove, replace } = useFieldArray({ control, name });
  const dayName = t(`hours.days.${day}`);

  return (
    <>
      <SwitchRow
        label={dayName}
        detail={fields.length > 0 ? null : t('hours.closed')}
        value={fields.length > 0}
        onChange={(isOpen) => replace(isOpen ? [USUAL_HOURS] : [])}
      />
      {fields.map(({ id }, at) => (
        <SpanFields key={id} control={control} name={`${name}.${at}`} dayName={dayName}>
          {at === 0 ? (
            <IconButton
              icon={Plus}
              color="accent"
              label={t('hours.addSpan', { day: dayName })}
              disabled={fields.length >= MAX_SPANS_A_DAY}
              onPress={() => append({ from: '', to: '' })}
            />
          ) : (
            <IconButton
              icon={X}
              label={t('hours.removeSpan', { day: dayName })}
              onPress={() => remove(at)}
            />
          )}
        </SpanFields>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  span: {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.md,
  },
  time: { flex: 1 },
  action: { paddingTop: space.xxl + space.xs },
});
