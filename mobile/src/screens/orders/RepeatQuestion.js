import ConfirmDialog from '../../components/ConfirmDialog';
import { useAgent } from '../../hooks/useAgent';
import { dayName, timeOfDay } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';

export default function RepeatQuestion({ earlier: { number, createdBy, createdAt }, ...answers }) {
  const { t } = useTexts();
  const name = useAgent(createdBy)?.displayName ?? t('history.colleague');
  const time = `${dayName(createdAt)}, ${timeOfDay(createdAt)}`;
  return (
    <ConfirmDialog
      title={t('orders.repeatTitle')}
      text={t('orders.repeatText', { number, name, time })}
      confirmLabel={t('orders.saveAnother')}
      {...answers}
    />
  );
}
