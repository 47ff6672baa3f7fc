import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OnlineButton from '../../components/OnlineButton';
import Question from '../../components/Question';
import { useCancelOrderMutation } from '../../redux/endpoints/records';

export default function CancelOrder({ order }) {
  const { t } = useTranslation();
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
        <Question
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
