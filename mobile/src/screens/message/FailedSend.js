import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { errorMessage } from '../../i18n';
import { useRetryMessageMutation } from '../../redux/endpoints/messages';
import { queuedMessageResent } from '../../redux/sendQueue';

/** Why a message failed, with Retry. Either our server refused it, or the platform did. */
export default function FailedSend({
  message: { id, clientId, queued, failureCode, failureReason },
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [retry, { isLoading, error }] = useRetryMessageMutation();
  const problem = error ?? queued?.problem ?? { code: failureCode, message: failureReason };

  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="caption" color="danger" style={styles.reason}>
        {errorMessage(t, problem)}
      </AppText>
      <Button
        kind="link"
        label={t('common.retry')}
        busy={isLoading}
        onPress={() => (queued ? dispatch(queuedMessageResent({ clientId })) : retry(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  reason: { flexShrink: 1, textAlign: 'right' },
});
