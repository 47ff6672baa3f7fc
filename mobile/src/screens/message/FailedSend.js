import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { errorMessage } from '../../i18n';
import { useRetryMessageMutation } from '../../redux/endpoints/messages';
import { queuedMessageDiscarded, queuedMessageResent } from '../../redux/sendQueue';

/** Why a message failed, with Retry. One that our server refused was never stored, so it can go. */
export default function FailedSend({
  message: { id, clientId, queued, failureCode, failureReason },
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [retry, { isLoading, error }] = useRetryMessageMutation();
  const [isAsking, setIsAsking] = useState(false);
  const problem = error ?? queued?.problem ?? { code: failureCode, message: failureReason };

  return (
    <>
      <AppText role="alert" variant="caption" color="danger" style={styles.reason}>
        {errorMessage(t, problem)}
      </AppText>
      <View style={styles.actions}>
        {queued ? (
          <Button kind="link" label={t('message.discard')} onPress={() => setIsAsking(true)} />
        ) : null}
        <Button
          kind="link"
          label={t('common.retry')}
          busy={isLoading}
          onPress={() => (queued ? dispatch(queuedMessageResent({ clientId })) : retry(id))}
        />
      </View>
      {isAsking ? (
        <ConfirmDialog
          danger
          title={t('message.discardQuestion')}
          confirmLabel={t('message.discard')}
          onConfirm={() => dispatch(queuedMessageDiscarded(clientId))}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: 480, textAlign: 'right' },
  actions: { flexDirection: 'row' },
});
