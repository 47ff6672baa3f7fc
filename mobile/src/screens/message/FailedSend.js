import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import TakeControl from './TakeControl';
import { useUnsent } from './useUnsent';

/** Why a message failed, and the ways to deal with it. */
export default function FailedSend({ message }) {
  const { t } = useTexts();
  const { queued, failureCode, failureReason, sentPart } = message;
  const { retry, isRetrying, discard, edit } = useUnsent(message);
  const [isAsking, setIsAsking] = useState(false);
  const problem = queued?.problem ?? { code: failureCode, message: failureReason };

  function confirmDiscard() {
    setIsAsking(false);
    discard();
  }

  return (
    <>
      <AppText role="alert" variant="caption" color="danger" style={styles.reason}>
        {errorMessage(t, problem)}
      </AppText>
      {failureCode === 'held_by_other_app' ? <TakeControl messageId={message.id} /> : null}
      <View style={styles.actions}>
        <Button kind="link" label={t('message.discard')} onPress={() => setIsAsking(true)} />
        {edit ? <Button kind="link" label={t('message.edit')} onPress={edit} /> : null}
        <Button kind="link" label={t('common.retry')} busy={isRetrying} onPress={retry} />
      </View>
      {isAsking ? (
        <ConfirmDialog
          danger
          title={t(sentPart ? 'message.discardPartQuestion' : 'message.discardQuestion')}
          confirmLabel={t('message.discard')}
          onConfirm={confirmDiscard}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: 480, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
