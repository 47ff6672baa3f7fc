import { useState } from 'react';
import OnlineButton from '../../components/shared/OnlineButton';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useTexts } from '../../i18n/texts';
import { useCancelOrderMutation } from '../../redux/endpoints/orders';

export default function CancelOrder({ order }) {
  const { t } = useTexts();
  const [cancel, { isLoading, isSuccess, error, reset }] = useCancelOrderMutation();
  const [isAsking, setIsAsking] = useState(false);

  function keep() {
    reset();
    setIsAsking(false);
  }

  return (
    <>
      <OnlineButton kind="plain" label={t('orders.cancel')} onPress={() => setIsAsking(true)} />
      {isAsking && !isSuccess ? (
        <ConfirmDialog
          danger
          title={t('orders.cancelTitle')}
          text={t('orders.cancelText')}
          confirmLabel={t('orders.cancel')}
          cancelLabel={t('orders.keep')}
          busy={isLoading}
          error={error}
          onConfirm={() => cancel(order.id)}
          onCancel={keep}
        />
      ) : null}
    </>
  );
}
