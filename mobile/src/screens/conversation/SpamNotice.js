import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useToastOnError } from '../../hooks/useToastOnError';
import { useTexts } from '../../i18n/texts';
import { useUpdateConversationMutation } from '../../redux/endpoints/conversations';
import { space } from '../../theme/tokens';

export default function SpamNotice({ conversationId: id }) {
  const { t } = useTexts();
  const toastOnError = useToastOnError();
  const [update, { isLoading }] = useUpdateConversationMutation();
  return (
    <Banner icon={Ban} role="status" text={t('triage.spamIsSilent')} style={styles.notice}>
      <Button
        kind="link"
        label={t('triage.letBackIn')}
        busy={isLoading}
        onPress={() => toastOnError(update({ id, spam: false }))}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: space.sm } });
