import { useNavigation, useRoute } from '@react-navigation/native';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useCustomerQuery } from '../../redux/endpoints/customers';

/** `RecordForm`'s `subtitle` and `saving` for a deal or task of the customer in the screen's address. */
export function useFollowUpSaving(form, record, [saveRecord]) {
  const navigation = useNavigation();
  const { customerId, fromList } = useRoute().params;
  return {
    subtitle: useCustomerQuery(customerId).currentData?.name,
    saving: useSaveRecord(form, {
      id: record?.id,
      save: (body) => saveRecord(record ? body : { ...body, customerId }).unwrap(),
      onSaved: () =>
        fromList ? navigation.goBack() : navigation.popTo('Customer', { customerId }),
    }),
  };
}
