import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { organizationChanges } from '../../../rules/admin.js';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import ConfirmDialog from '../../src/components/ConfirmDialog';
import { SwitchRow } from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import TextField from '../../src/components/TextField';
import { useTexts } from '../../src/i18n/texts';
import { checkSignIn } from '../../src/redux/signIn';
import { toastShown } from '../../src/redux/toast';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';
import PlaceFields from './PlaceFields';

export default function OrganizationForm({ organization }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { run, isBusy, error } = useAdminAction();
  const [unconfirmed, setUnconfirmed] = useState(null);
  const form = useForm({ resolver: zodResolver(organizationChanges), values: organization });
  const { control } = form;
  const { field: twoStep } = useController({ control, name: 'requireTwoStep' });

  async function save(data) {
    setUnconfirmed(null);
    if (!(await run({ method: 'PATCH', url: '/admin/organization', data }))) return;
    await dispatch(checkSignIn());
    dispatch(toastShown(t('console.saved')));
  }

  // Only what was changed goes, so that a colleague's change to another field stands.
  const submit = form.handleSubmit((values) => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== organization[name]),
    );
    return changes.currency ? setUnconfirmed(changes) : save(changes);
  });

  return (
    <Card title={t('organization.code', { code: organization.code })}>
      <View style={layout.padded}>
        <TextField control={control} name="name" label={t('organization.name')} />
        <PlaceFields control={control} />
      </View>
      <SwitchRow
        label={t('organization.requireTwoStep')}
        detail={t('organization.hints.requireTwoStep')}
        value={twoStep.value}
        onChange={twoStep.onChange}
      />
      <View style={layout.padded}>
        <InlineError error={error} />
        <Button
          label={t('common.save')}
          busy={isBusy}
          disabled={!form.formState.isDirty}
          onPress={submit}
        />
      </View>
      {unconfirmed ? (
        <ConfirmDialog
          danger
          title={t('organization.currencyTitle', { currency: unconfirmed.currency })}
          text={t('organization.currencyText', { currency: organization.currency })}
          confirmLabel={t('console.confirm')}
          onConfirm={() => save(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      ) : null}
    </Card>
  );
}
