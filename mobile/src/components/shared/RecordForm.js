import { useTranslation } from 'react-i18next';
import FormScreen from '../FormScreen';
import Header from '../Header';
import InlineError from './InlineError';
import LeaveGuard from '../LeaveGuard';
import OnlineButton from './OnlineButton';
import ConfirmDialog from '../ConfirmDialog';

/** A record's form over `saving`, from `useSaveRecord`. `summary` is pinned above Save. */
export default function RecordForm({ title, subtitle, saving, summary, children }) {
  const { t } = useTranslation();
  const { submit, error, earlier, isBusy, hasUnsaved } = saving;
  const mayPass = error?.status === 0 || error?.status >= 500;
  const customerGone = error?.status === 404 && { message: t('editor.customerGone') };

  return (
    <FormScreen
      header={<Header back title={title} subtitle={subtitle} />}
      footer={
        <>
          <InlineError error={customerGone || error} onRetry={mayPass ? submit : undefined} />
          {summary}
          <OnlineButton label={t('common.save')} busy={isBusy} onPress={() => submit()} />
        </>
      }
    >
      {children}
      <LeaveGuard when={hasUnsaved} />
      {earlier && !isBusy ? (
        <ConfirmDialog
          title={t('editor.savedEarlierTitle')}
          text={t('editor.savedEarlier')}
          confirmLabel={t('editor.keepSaved')}
          cancelLabel={t('editor.seeChanges')}
          onConfirm={() => saving.finish(earlier)}
          onCancel={saving.forgetEarlier}
        />
      ) : null}
    </FormScreen>
  );
}
