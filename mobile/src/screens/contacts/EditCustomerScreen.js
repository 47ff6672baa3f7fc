import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { contactSources, customerForm } from '../../../../rules/customers.js';
import { mayMerge } from '../../../../rules/permissions.js';
import RecordForm from '../../components/shared/RecordForm';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useMergeCustomerMutation, useSaveCustomerMutation } from '../../redux/endpoints/customers';
import { selectMe, selectOrganization } from '../../redux/session';
import WithCustomer from '../customer/WithCustomer';
import CustomerFields from './CustomerFields';

function MergeOffer({ customer, holder, onMerged, onCancel }) {
  const { t } = useTranslation();
  const [merge, { isLoading, error }] = useMergeCustomerMutation();

  async function confirm() {
    const { data } = await merge({ id: customer.id, intoId: holder.customerId });
    if (data) onMerged(data);
  }

  return (
    <ConfirmDialog
      title={t('errors.phone_taken', { name: holder.name })}
      text={t('customer.mergeText', { name: customer.name, survivor: holder.name })}
      confirmLabel={t('customer.merge')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
}

function CustomerEditor({ customer, onSaved }) {
  const { t } = useTranslation();
  const me = useSelector(selectMe);
  const country = useSelector(selectOrganization)?.country;
  const [saveCustomer] = useSaveCustomerMutation();
  const form = useForm({
    resolver: zodResolver(customerForm(country, customer)),
    defaultValues: {
      name: customer.name,
      phone: customer.phoneE164 ?? '',
      source: customer.source,
    },
  });
  const saving = useSaveRecord(form, {
    id: customer.id,
    save: (body) => saveCustomer({ ...body, phone: body.phone?.trim() || undefined }).unwrap(),
    onSaved,
  });

  const holder = saving.error?.code === 'phone_taken' && saving.error;
  const offersMerge = holder && me && mayMerge(me, customer);
  const askLead = holder && !offersMerge && t('customer.askLead', { name: holder.name });

  // As the field's own error, it goes once the number is corrected.
  useEffect(() => {
    if (askLead) form.setError('phone', { message: askLead }, { shouldFocus: true });
  }, [askLead, holder, form]);

  return (
    <RecordForm
      title={t('customer.edit')}
      saving={{ ...saving, error: holder ? null : saving.error }}
    >
      <CustomerFields form={form} withSource={contactSources.includes(customer.source)} />
      {offersMerge ? (
        <MergeOffer
          customer={customer}
          holder={holder}
          onMerged={saving.finish}
          onCancel={saving.clearError}
        />
      ) : null}
    </RecordForm>
  );
}

export default function EditCustomerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  return (
    <WithCustomer id={params.customerId} title={t('customer.edit')}>
      {(customer) => (
        <CustomerEditor
          customer={customer}
          onSaved={() => navigation.popTo('Customer', { customerId: params.customerId })}
        />
      )}
    </WithCustomer>
  );
}
