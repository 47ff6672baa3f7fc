import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import { selectIsOffline } from '../../redux/connection';
import {
  useTelegramAlertsQuery,
  useUnlinkAlertsMutation,
} from '../../redux/endpoints/notifications';
import LinkTelegramSheet from './LinkTelegramSheet';

export default function TelegramAlertsRow() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const { data: { available = true, linkedTo } = {} } = useTelegramAlertsQuery();
  const [unlink, unlinking] = useUnlinkAlertsMutation();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);

  const unlinked = available ? t('push.telegram.detail') : t('errors.no_telegram_bot');
  return (
    <>
      <Row
        opens={available}
        icon={Send}
        label={t('push.telegram.title')}
        detail={linkedTo ? t('push.telegram.linkedTo', { name: linkedTo }) : unlinked}
        disabled={isOffline}
        onPress={available ? () => setStep(linkedTo ? 'unlink' : 'link') : undefined}
      />
      {step === 'link' ? <LinkTelegramSheet linkedTo={linkedTo} onClose={close} /> : null}
      {step === 'unlink' ? (
        <ConfirmDialog
          danger
          title={t('push.telegram.unlinkQuestion')}
          text={t('push.telegram.unlinkText')}
          confirmLabel={t('push.telegram.unlink')}
          busy={unlinking.isLoading}
          error={unlinking.error}
          onConfirm={async () => (await unlink()).error || close()}
          onCancel={close}
        />
      ) : null}
    </>
  );
}
