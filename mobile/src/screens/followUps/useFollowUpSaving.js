import { useNavigation, useRoute } from '@react-navigation/native';
import { useSaving } from '../../hooks/useSaving';
import { useCustomerQuery } from '../../redux/endpoints/records';

/** `Editor`'s `subtitle` and `saving` for a deal or task of the customer in the screen's address. */
export function useFollowUpSaving(form, record, [saveRecord]) {
  const navigation = useNavigation();
  const { customerId } = useRoute().params;
  return {
    subtitle: useCustomerQuery(customerId).currentData?.name,
    saving: useSaving(form, {
      id: record?.id,
      save: (body) => saveRecord(record ? body : { ...body, customerId }).unwrap(),
      onSaved: () => navigation.popTo('Customer', { customerId }),
    }),
  };
}
