import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { customerForm } from '../../../../rules/customers.js';
import { normalisePhone } from '../../../../rules/phone.js';
import RecordForm from '../../components/shared/RecordForm';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import {
  useCustomersInfiniteQuery,
  useSaveCustomerMutation,
} from '../../redux/endpoints/customers';
import { selectOrganization } from '../../redux/session';
import CustomerFields from './CustomerFields';

/** What was searched for in vain is most likely who is being added. */
const fromSearch = (sought = '') => ({ [/\p{L}/u.test(sought) ? 'name' : 'phone']: sought });

export default function AddCustomerScreen({ navigation, route }) {
  const { t } = useTexts();
  const country = useSelector(selectOrganization)?.country;
  const contacts = useCustomersInfiniteQuery({}).currentData;
  const [saveCustomer] = useSaveCustomerMutation();
  const form = useForm({
    resolver: zodResolver(customerForm(country)),
    defaultValues: {
      name: '',
      phone: '',
      source: '',
      address: '',
      notes: '',
      ...fromSearch(route.params?.sought),
    },
  });

  // The device knows only the contacts it has loaded; the server checks them all.
  function save(body) {
    const phoneE164 = normalisePhone(body.phone, country);
    const known = rowsOf(contacts).find((customer) => customer.phoneE164 === phoneE164);
    return known ? { ...known, existing: true } : saveCustomer(body).unwrap();
  }

  const saving = useSaveRecord(form, {
    save,
    newPhoneIn: ({ phone }) => normalisePhone(phone, country),
    onSaved: ({ id }) => navigation.popTo('Customer', { customerId: id }),
  });

  return (
    <RecordForm title={t('contacts.add')} saving={saving}>
      <CustomerFields form={form} withSource />
    </RecordForm>
  );
}
