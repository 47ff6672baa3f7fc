import ConfirmDialog from '../../components/ConfirmDialog';
import { useTexts } from '../../i18n/texts';
import { useMergeCustomerMutation } from '../../redux/endpoints/customers';

/** Asks before `customer` is merged into `survivor`; each is `{id, name}`. */
export default function MergeQuestion({ title, customer, survivor, onMerged, onCancel }) {
  const { t } = useTexts();
  const [merge, { isLoading, error }] = useMergeCustomerMutation();

  async function confirm() {
    const { data } = await merge({ id: customer.id, intoId: survivor.id });
    if (data) onMerged(data);
  }

  return (
    <ConfirmDialog
      title={title ?? t('errors.phone_taken', { name: survivor.name })}
      text={t('customer.mergeText', { name: customer.name, survivor: survivor.name })}
      confirmLabel={t('customer.merge')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
}
