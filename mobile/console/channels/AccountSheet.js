import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { channelLimits } from '../../../rules/channels.js';
import AppText from '../../src/components/AppText';
import Banner from '../../src/components/Banner';
import Button from '../../src/components/Button';
import FormSheet from '../../src/components/FormSheet';
import InlineError from '../../src/components/shared/InlineError';
import TextField from '../../src/components/TextField';
import { useFormSubmit } from '../../src/hooks/useFormSubmit';
import { useTexts } from '../../src/i18n/texts';
import { selectOrganization } from '../../src/redux/session';
import { useChannelKindsQuery } from '../endpoints';
import { useAdminCall } from '../parts/AdminCalls';
import CopyValue from '../parts/CopyValue';
import { layout } from '../parts/layout';
import SettingField, { firstAnswer } from './SettingField';

// Made by the server when an account is connected, and shown only then. A lost one is replaced.
const VERIFY_TOKEN = { setting: 'verifyToken', isSecret: true };

/** Connects an account of `account.kind` or, if it has an `id`, updates that one. */
export default function AccountSheet({ account, onSaved, onClose }) {
  const { t } = useTexts();
  const call = useAdminCall();
  const organization = useSelector(selectOrganization);
  const { kinds, publicUrl, isSimulated } = useChannelKindsQuery().data;
  const { id, kind, dashboard } = account;
  const platform = channelLimits[kind].label;
  const asked = kinds.find((described) => described.kind === kind).questions;
  const questions = dashboard ? [...asked, VERIFY_TOKEN] : asked;
  const answers = questions.map((one) => [one.setting, firstAnswer(one, account.settings)]);
  const form = useForm({
    defaultValues: {
      name: account.name ?? organization.name,
      settings: Object.fromEntries(answers),
    },
  });
  const { isDirty, dirtyFields } = form.formState;

  const { submit, error, isBusy } = useFormSubmit(form, async ({ name, settings: typed }) => {
    const given = Object.entries(typed).filter(([, value]) => value !== '');
    const settings = id && !dirtyFields.settings ? undefined : Object.fromEntries(given);
    const request = id
      ? { method: 'PATCH', url: `/admin/channels/${id}`, data: { name, settings } }
      : { url: '/admin/channels', data: { kind, name, settings } };
    try {
      onSaved(await call(request));
    } catch (problem) {
      if (problem.code !== 'invalid_input' || !(problem.field in typed)) throw problem;
      const message = t('accounts.fault', { fault: problem.problem.replace(/^\w+: /, '') });
      form.setError(`settings.${problem.field}`, { message }, { shouldFocus: true });
    }
  });

  const lacksAddress = kind !== 'telegram' && !isSimulated && !publicUrl?.startsWith('https:');
  return (
    <FormSheet
      title={t(id ? 'accounts.updateKind' : 'accounts.connectKind', { platform })}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <InlineError error={error} />
          <Button
            label={t(id ? 'common.save' : 'accounts.submit')}
            busy={isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <View style={layout.padded}>
        {isSimulated && !id ? <Banner tone="cyan" text={t('accounts.simulated')} /> : null}
        {lacksAddress ? <Banner text={t('errors.public_url_needed', { platform })} /> : null}
        <View style={layout.stacked}>
          {t(`accounts.steps.${kind}`, { returnObjects: true }).map((step, at) => (
            <AppText key={step} variant="small" color="soft">
              {at + 1}. {step}
            </AppText>
          ))}
        </View>
        {kind === 'tiktok' && publicUrl ? (
          <CopyValue label={t('accounts.redirectUrl')} value={`${publicUrl}/consent/tiktok/`} />
        ) : null}
        <TextField control={form.control} name="name" label={t('accounts.name')} />
        {questions.map((question) => (
          <SettingField
            key={question.setting}
            control={form.control}
            question={question}
            isStored={Boolean(id)}
          />
        ))}
      </View>
    </FormSheet>
  );
}
