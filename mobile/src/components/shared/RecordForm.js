import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { space } from '../../theme/tokens';
import Button from '../Button';
import FormScreen from '../FormScreen';
import Header from '../Header';
import InlineError from './InlineError';
import LeaveGuard from '../LeaveGuard';
import OnlineButton from './OnlineButton';
import ConfirmDialog from '../ConfirmDialog';

function SaveButtons({ saving: { submit, isBusy }, mainAction }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const save = { label: t('common.save'), onPress: () => submit() };
  if (!mainAction || isOffline) return <OnlineButton {...save} busy={isBusy} />;

  return (
    <View style={styles.buttons}>
      <Button {...save} kind="plain" disabled={isBusy} />
      <Button {...mainAction} busy={isBusy} style={styles.main} />
    </View>
  );
}

/**
 * A record's form over `saving`, from `useSaveRecord`. `summary` is pinned above Save, and
 * `mainAction`, a `Button`'s props, beside it.
 */
export default function RecordForm({ title, subtitle, saving, summary, mainAction, children }) {
  const { t } = useTexts();
  const { again, error, earlier, doubtfulPhone, isBusy, hasUnsaved } = saving;
  const mayPass = error?.status === 0 || error?.status >= 500;
  const customerGone = error?.status === 404 && { message: t('editor.customerGone') };

  return (
    <FormScreen
      header={<Header back title={title} subtitle={subtitle} />}
      footer={
        <>
          <InlineError error={customerGone || error} onRetry={mayPass ? again : undefined} />
          {summary}
          <SaveButtons saving={saving} mainAction={mainAction} />
        </>
      }
    >
      {children}
      <LeaveGuard when={hasUnsaved} />
      {doubtfulPhone ? (
        <ConfirmDialog
          title={t('editor.phoneDoubtTitle')}
          text={t('editor.phoneDoubt', { phone: doubtfulPhone })}
          confirmLabel={t('editor.saveAnyway')}
          cancelLabel={t('editor.correctPhone')}
          onConfirm={() => again({ checkedPhone: doubtfulPhone })}
          onCancel={saving.forgetDoubt}
        />
      ) : null}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
