import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import InlineError from '../../components/shared/InlineError';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useTakeControlMutation } from '../../redux/endpoints/channels';

/** For a reply that Messenger refused because another app holds its chat. */
export default function TakeControl({ messageId }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const [takeControl, { isLoading, error }] = useTakeControlMutation();

  return (
    <>
      <Button
        kind="link"
        label={t('platform.takeControl')}
        busy={isLoading}
        disabled={isOffline}
        onPress={() => takeControl(messageId)}
      />
      <InlineError error={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({ error: { width: 480, maxWidth: '100%' } });
