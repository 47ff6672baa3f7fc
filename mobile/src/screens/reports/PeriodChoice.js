import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { reportQuery } from '../../../../rules/reports.js';
import { ChipChoice } from '../../components/Chips';
import DateField from '../../components/DateField';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

const ANY_DATES = 'dates';

function Dates({ start, onChange }) {
  const { t } = useTexts();
  const { control, subscribe } = useForm({ defaultValues: start });

  useEffect(() => {
    const isWhole = (dates) => dates.from && dates.to && reportQuery.safeParse(dates).success;
    const callback = ({ values }) => isWhole(values) && onChange({ ...values });
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, onChange]);

  return (
    <View style={styles.dates}>
      {['from', 'to'].map((name) => (
        <View key={name} style={styles.date}>
          <DateField control={control} name={name} label={t(`reports.${name}`)} />
        </View>
      ))}
    </View>
  );
}

/** One of the `usual` periods, by name, or any two dates. `onChange` gets `{from, to}`. */
export default function PeriodChoice({ usual, first, onChange }) {
  const { t } = useTexts();
  const [{ name, start }, setChoice] = useState({ name: first, start: usual[first] });

  function choose(chosen) {
    setChoice({ name: chosen, start: usual[chosen] ?? start });
    if (usual[chosen]) onChange(usual[chosen]);
  }

  return (
    <View>
      <ChipChoice
        wrap
        label={t('reports.period')}
        options={[...Object.keys(usual), ANY_DATES].map((value) => ({
          value,
          label: t(`reports.periods.${value}`),
        }))}
        value={name}
        onChange={choose}
      />
      {name === ANY_DATES ? <Dates start={start} onChange={onChange} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  date: { flexGrow: 1, flexBasis: 150 },
});
