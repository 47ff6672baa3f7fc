import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useDeleteCustomerMutation } from '../../redux/endpoints/customers';
import { toastShown } from '../../redux/toast';

function DeleteQuestion({ customer, onCancel }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [remove, { isLoading, error }] = useDeleteCustomerMutation();

  async function confirm() {
    if ((await remove(customer.id)).error) return;
    dispatch(toastShown(t('customer.deleted')));
    navigation.goBack();
  }

  return (
    <ConfirmDialog
      danger
      title={t('customer.deleteTitle', { name: customer.name })}
      text={t('customer.deleteText')}
      confirmLabel={t('customer.confirmDelete')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onCancel}
    />
  );
}

/** Delete, or the reason why not: `problem` is its error code. */
export default function DeleteCard({ customer, problem }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const [isAsking, setIsAsking] = useState(false);
  const reason = problem
    ? t(`errors.${problem}`)
    : isOffline && t('customer.deleteNeedsConnection');

  if (reason && !isAsking)
    return (
      <AppText variant="caption" color="muted" centered>
        {reason}
      </AppText>
    );
  return (
    <Card>
      <Row danger icon={Trash} label={t('customer.delete')} onPress={() => setIsAsking(true)} />
      {isAsking ? <DeleteQuestion customer={customer} onCancel={() => setIsAsking(false)} /> : null}
    </Card>
  );
}
