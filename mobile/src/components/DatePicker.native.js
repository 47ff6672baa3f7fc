import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { dateAndTime, fullDate } from '../i18n/dates';
import { useTexts } from '../i18n/texts';
import { colors } from '../theme/tokens';
import Button from './Button';
import PickerButton from './PickerButton';
import Sheet from './Sheet';

const askAndroid = (mode, value, then) =>
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => then(date) });

/** Picks a `Date`, or null when `optional`: in a sheet on iOS, in the system's dialogs on Android. */
export default function DatePicker({ label, value, withTime, optional, onChange }) {
  const { t, i18n } = useTexts();
  const [inSheet, setInSheet] = useState(null);
  const show = withTime ? dateAndTime : fullDate;

  function open() {
    Keyboard.dismiss();
    const start = value ?? new Date();
    if (Platform.OS === 'ios') return setInSheet(start);
    askAndroid('date', start, (day) =>
      withTime ? askAndroid('time', day, onChange) : onChange(day),
    );
  }

  function choose() {
    onChange(inSheet);
    setInSheet(null);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? show(value) : t('editor.chooseDate')}
        icon={Calendar}
        onPress={open}
      />
      {optional && value ? (
        <Button kind="link" label={t('editor.clearDate')} onPress={() => onChange(null)} />
      ) : null}
      {inSheet ? (
        <Sheet
          title={label}
          onClose={() => setInSheet(null)}
          footer={<Button label={t('editor.useDate')} onPress={choose} />}
        >
          <DateTimePicker
            mode={withTime ? 'datetime' : 'date'}
            display="inline"
            themeVariant="dark"
            accentColor={colors.accent}
            locale={i18n.language}
            value={inSheet}
            onValueChange={(_event, date) => setInSheet(date)}
            style={styles.calendar}
          />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
