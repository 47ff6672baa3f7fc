import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { addDays } from 'date-fns/addDays';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DatePicker from '../../components/DatePicker';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { fullDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

export default function HolidaysCard({ control }) {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name: 'holidays' });
  const [next, setNext] = useState({ date: null, added: 0 });

  // Holidays come in runs, so the picker moves on to the day after.
  function add() {
    field.onChange([...new Set([...field.value, format(next.date, 'yyyy-MM-dd')])].sort());
    setNext({ date: addDays(next.date, 1), added: next.added + 1 });
  }

  return (
    <Card title={t('hours.holidays')}>
      {field.value.map((day) => (
        <Row key={day} label={fullDate(parseISO(day))}>
          <IconButton
            icon={X}
            label={t('hours.removeHoliday', { day: fullDate(parseISO(day)) })}
            onPress={() => field.onChange(field.value.filter((other) => other !== day))}
          />
        </Row>
      ))}
      <View style={styles.adding}>
        <Field label={t('hours.closedOn')} error={fieldState.error}>
          <DatePicker
            key={next.added}
            label={t('hours.closedOn')}
            value={next.date}
            onChange={(date) => setNext({ ...next, date })}
          />
        </Field>
        <Button
          compact
          kind="plain"
          label={t('hours.addHoliday')}
          disabled={!isValid(next.date)}
          onPress={add}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ adding: { gap: space.sm, padding: space.lg } });
