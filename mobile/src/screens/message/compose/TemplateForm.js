import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { filledTemplate, ruleOfField, templateValue } from '../../../../../rules/templates.js';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import InlineError from '../../../components/shared/InlineError';
import TextField from '../../../components/TextField';
import { useTexts } from '../../../i18n/texts';
import { colors, radius, space } from '../../../theme/tokens';
import TemplateFile from './TemplateFile';
import { fieldLabel, inWords, withBlanks } from './templateWords';
import { useKeepTyped } from './WritingSheet';

// The form holds a list: fields are often named 1 and 2, which it would take for positions anyway.
const formFor = ({ fields, header }) =>
  z.object({
    values: z.tuple(fields.map(ruleOfField)),
    file: z.any().refine((file) => file || !header, `template_needs_${header}`),
  });

/** A template's fields, under the message as the customer will get it. */
export default function TemplateForm({ template, busy, error, onSend, onBack }) {
  const { t } = useTexts();
  const { name, language, fields } = template;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formFor(template)),
    defaultValues: { values: fields.map(() => ''), file: null },
  });
  const typed = useWatch({ control, name: 'values' });
  useKeepTyped(formState.isDirty);

  const byField = (values) => Object.fromEntries(fields.map((field, at) => [field, values[at]]));
  const cleaned = typed.map((value) => templateValue.safeParse(value).data);
  const send = handleSubmit(({ values, file }) =>
    onSend(
      { name, language, values: byField(values) },
      filledTemplate(template, byField(values)),
      file,
    ),
  );

  return (
    <View style={styles.form}>
      <Field label={t('templates.preview', { name: inWords(name), language })}>
        <View style={styles.preview}>
          <AppText variant="message" color="onAccent">
            {withBlanks(t, template, cleaned)}
          </AppText>
        </View>
      </Field>
      {template.header ? <TemplateFile control={control} template={template} /> : null}
      {fields.map((field, at) => (
        <TextField
          key={field}
          control={control}
          name={`values.${at}`}
          label={fieldLabel(t, field)}
        />
      ))}
      <InlineError error={error} />
      <Button label={t('templates.send')} busy={busy || formState.isSubmitting} onPress={send} />
      <Button kind="link" label={t('templates.another')} onPress={onBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.lg },
  preview: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: 9,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.tail,
    backgroundColor: colors.accent,
  },
});
