import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { alertTemplateChoice } from '../../../rules/alerts.js';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { ChoiceRow } from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import Sheet from '../../src/components/Sheet';
import TextField from '../../src/components/TextField';
import { useFormSubmit } from '../../src/hooks/useFormSubmit';
import { useTexts } from '../../src/i18n/texts';
import { useAlertTemplateQuery } from '../endpoints';
import { useAdminCall } from '../parts/AdminCalls';
import { layout } from '../parts/layout';
import Loaded from '../parts/Loaded';

// In Vietnamese a thousand is "1.000".
const typedCap = z
  .string()
  .trim()
  .regex(/^\d+([., ]\d{3})?$/, 'alert_cap_invalid')
  .transform((typed) => Number(typed.replace(/\D/, '')));
const schema = alertTemplateChoice.extend({
  dailyCap: typedCap.pipe(alertTemplateChoice.shape.dailyCap),
});

function Form({ accountId, stored: { template, dailyCap, sentToday, choices }, onSaved }) {
  const { t } = useTexts();
  const call = useAdminCall();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { template, dailyCap: String(dailyCap) },
  });
  const { field } = useController({ control: form.control, name: 'template' });
  const { submit, error, isBusy } = useFormSubmit(form, async (data) => {
    const url = `/admin/channels/${accountId}/alert-template`;
    // The choices have no place for an error of their own.
    await call({ method: 'PUT', url, data }).catch((problem) =>
      Promise.reject({ ...problem, field: null }),
    );
    onSaved();
  });

  return (
    <>
      <View role="radiogroup" aria-label={t('alertTemplate.title')}>
        {[{ name: null, text: t('alertTemplate.noneHint') }, ...choices].map(({ name, text }) => (
          <ChoiceRow
            key={name}
            label={name ?? t('alertTemplate.none')}
            detail={text}
            chosen={field.value === name}
            onPress={() => field.onChange(name)}
          />
        ))}
      </View>
      <View style={layout.padded}>
        <TextField
          control={form.control}
          name="dailyCap"
          label={t('alertTemplate.cap')}
          hint={t('alertTemplate.sentToday', { sentToday })}
          inputMode="numeric"
        />
        <InlineError error={error} />
        <Button label={t('common.save')} busy={isBusy} onPress={submit} />
      </View>
    </>
  );
}

/** The template that carries an alert to an agent whose own WhatsApp window has closed. */
export default function AlertTemplateSheet({ account, onClose }) {
  const { t } = useTexts();
  const query = useAlertTemplateQuery(account.id);
  return (
    <Sheet title={t('alertTemplate.title')} onClose={onClose}>
      <AppText variant="small" color="soft" style={layout.padded}>
        {t('alertTemplate.about')}
      </AppText>
      <Loaded query={query}>
        {(stored) => <Form accountId={account.id} stored={stored} onSaved={onClose} />}
      </Loaded>
    </Sheet>
  );
}
