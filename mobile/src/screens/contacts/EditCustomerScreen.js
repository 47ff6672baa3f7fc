import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { contactSources, customerForm } from '../../../../rules/customers.js';
import { mayMerge } from '../../../../rules/permissions.js';
import { normalisePhone } from '../../../../rules/phone.js';
import RecordForm from '../../components/shared/RecordForm';
import { useMay } from '../../hooks/useMay';
import { following, useSaveRecord } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { useSaveCustomerMutation } from '../../redux/endpoints/customers';
import { selectOrganization } from '../../redux/session';
import MergeQuestion from '../customer/MergeQuestion';
import WithCustomer from '../customer/WithCustomer';
import CustomerFields from './CustomerFields';

function CustomerEditor({ customer, onSaved }) {
  const { t } = useTexts();

  const country = useSelector(selectOrganization)?.country;
  const [saveCustomer] = useSaveCustomerMutation();
  const form = useForm({
    resolver: zodResolver(customerForm(country, customer)),
    ...following({
      name: customer.name,
      phone: customer.phoneE164 ?? '',
      source: customer.source,
      address: customer.address ?? '',
      notes: customer.notes ?? '',
    }),
  });
  const saving = useSaveRecord(form, {
    id: customer.id,
    save: (body) => saveCustomer({ ...body, phone: body.phone?.trim() || undefined }).unwrap(),
    newPhoneIn: ({ phone }) => phone !== customer.phoneE164 && normalisePhone(phone, country),
    onSaved,
  });

  const holder = saving.error?.code === 'phone_taken' && saving.error;
  const offersMerge = useMay(mayMerge, customer) && holder;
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
        <MergeQuestion
          customer={customer}
          survivor={{ id: holder.customerId, name: holder.name }}
          onMerged={saving.finish}
          onCancel={saving.clearError}
        />
      ) : null}
    </RecordForm>
  );
}

export default function EditCustomerScreen({ navigation, route: { params } }) {
  const { t } = useTexts();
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
