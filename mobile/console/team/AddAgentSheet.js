import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { newAgent } from '../../../rules/admin.js';
import { roles } from '../../../rules/signIn.js';
import Button from '../../src/components/Button';
import ChoiceField from '../../src/components/ChoiceField';
import FormSheet from '../../src/components/FormSheet';
import InlineError from '../../src/components/shared/InlineError';
import TextField from '../../src/components/TextField';
import { useFormSubmit } from '../../src/hooks/useFormSubmit';
import { useTexts } from '../../src/i18n/texts';
import { VERBATIM } from '../../src/screens/signIn/fields';
import { useAdminCall } from '../parts/AdminCalls';
import { layout } from '../parts/layout';

export default function AddAgentSheet({ onAdded, onClose }) {
  const { t } = useTexts();
  const call = useAdminCall();
  const form = useForm({
    resolver: zodResolver(newAgent),
    defaultValues: { name: '', email: '', role: 'agent' },
  });
  const { control } = form;
  const { submit, error, isBusy } = useFormSubmit(form, async (data) =>
    onAdded(await call({ url: '/admin/agents', data })),
  );

  return (
    <FormSheet title={t('team.add')} isDirty={form.formState.isDirty} onClose={onClose}>
      <View style={layout.padded}>
        <TextField autoFocus control={control} name="name" label={t('account.name')} />
        <TextField
          {...VERBATIM}
          control={control}
          name="email"
          label={t('signIn.email')}
          hint={t('team.emailHint')}
          inputMode="email"
          autoComplete="off"
          onSubmitEditing={submit}
        />
        <ChoiceField
          control={control}
          name="role"
          label={t('team.role')}
          values={roles}
          labelOf={(role) => t(`account.roles.${role}`)}
        />
        <InlineError error={error} />
        <Button label={t('team.create')} busy={isBusy} onPress={submit} />
      </View>
    </FormSheet>
  );
}
