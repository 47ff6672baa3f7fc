import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { weekdays } from '../../../../rules/days.js';
import { asOpeningHoursForm, openingHoursForm } from '../../../../rules/openingHoursForm.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { ChipChoice } from '../../components/Chips';
import Field from '../../components/Field';
import { SwitchRow } from '../../components/Row';
import RecordForm from '../../components/shared/RecordForm';
import RecordLoader from '../../components/shared/RecordLoader';
import TextField from '../../components/TextField';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import {
  useInboxSettingsQuery,
  useSaveInboxSettingsMutation,
} from '../../redux/endpoints/inboxSettings';
import { selectOrganization } from '../../redux/session';
import { space } from '../../theme/tokens';
import DayFields from './DayFields';
import HolidaysCard from './HolidaysCard';

const USUAL_MINUTES = [5, 10, 15, 30, 60, 120, 240];

/** A card whose first row switches the rest on. */
function SwitchedCard({ control, name, children, ...row }) {
  const { field } = useController({ control, name: `${name}.isOn` });
  return (
    <Card>
      <SwitchRow {...row} value={field.value} onChange={field.onChange} />
      {field.value ? children : null}
    </Card>
  );
}

function AnswerTimeField({ control, saved }) {
  const { t } = useTexts();
  const times = [...new Set([...USUAL_MINUTES, saved ?? USUAL_MINUTES[0]])].sort((a, b) => a - b);
  const options = times.map((value) => ({
    value,
    label:
      value % 60 ? t('hours.minutes', { amount: value }) : t('hours.hours', { amount: value / 60 }),
  }));
  return (
    <Controller
      control={control}
      name="answerWithinMinutes"
      render={({ field }) => (
        <Field label={t('hours.answerWithin')} hint={t('hours.answerWithinMeaning')}>
          <ChipChoice
            wrap
            label={t('hours.answerWithin')}
            options={[{ value: null, label: t('hours.noLimit') }, ...options]}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      )}
    />
  );
}

function OpeningHoursForm({ settings, onSaved }) {
  const { t } = useTexts();
  const timezone = useSelector((state) => selectOrganization(state)?.timezone);
  const [saveSettings] = useSaveInboxSettingsMutation();
  const form = useForm({
    resolver: zodResolver(openingHoursForm),
    defaultValues: asOpeningHoursForm(settings, t('hours.suggestedReply')),
  });
  const { control } = form;
  const saving = useSaveRecord(form, {
    id: 'settings',
    save: ({ id, ...changes }) => saveSettings(changes).unwrap(),
    savedText: t('hours.saved'),
    onSaved,
  });

  function copyMonday() {
    const spans = form.getValues('openingHours.value.mon');
    for (const day of weekdays.slice(1)) {
      const copy = spans.map((span) => ({ ...span }));
      form.setValue(`openingHours.value.${day}`, copy, { shouldDirty: true });
    }
  }

  return (
    <RecordForm title={t('hours.title')} subtitle={timezone} saving={saving}>
      <AnswerTimeField control={control} saved={settings.answerWithinMinutes} />
      <SwitchedCard
        control={control}
        name="awayReply"
        label={t('hours.awayReply')}
        detail={t('hours.awayReplyMeaning')}
      >
        <View style={styles.inset}>
          <TextField
            multiline
            control={control}
            name="awayReply.value"
            label={t('hours.awayText')}
          />
        </View>
      </SwitchedCard>
      <SwitchedCard
        control={control}
        name="openingHours"
        label={t('hours.weekly')}
        detail={t('hours.weeklyMeaning')}
      >
        <DayFields control={control} day="mon" />
        <Button kind="link" label={t('hours.copyMonday')} onPress={copyMonday} />
        {weekdays.slice(1).map((day) => (
          <DayFields key={day} control={control} day={day} />
        ))}
      </SwitchedCard>
      <HolidaysCard control={control} />
    </RecordForm>
  );
}

export default function OpeningHoursScreen({ navigation }) {
  const { t } = useTexts();
  const query = useInboxSettingsQuery();
  // An answer that release 1.0.0 left on the device lacks these settings.
  const currentData = query.currentData?.holidays && query.currentData;
  return (
    <RecordLoader title={t('hours.title')} query={{ ...query, currentData }}>
      {(settings) => <OpeningHoursForm settings={settings} onSaved={() => navigation.goBack()} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ inset: { padding: space.lg, paddingTop: 0 } });
