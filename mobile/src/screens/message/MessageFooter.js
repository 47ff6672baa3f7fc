import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAgent } from '../../hooks/useAgent';
import { timeOfDay } from '../../i18n/dates';
import { space } from '../../theme/tokens';
import FailedSend from './FailedSend';

const ICONS = { sending: Clock, sent: Check, failed: CircleAlert };

/** Who sent a message and when, and how far it has got. */
export default function MessageFooter({ message }) {
  const { t } = useTranslation();
  const sender = useAgent(message.sentBy);
  const { state } = message;
  const ink = state === 'failed' ? 'danger' : 'muted';

  return (
    <>
      <View style={styles.line}>
        <AppText variant="tiny" color="muted">
          {[sender?.displayName, timeOfDay(message.createdAt)].filter(Boolean).join(' · ')}
        </AppText>
        {state === 'received' ? null : (
          <>
            <Icon of={ICONS[state]} size={13} color={ink} />
            <AppText variant="tiny" color={ink}>
              {t(`message.${state}`)}
            </AppText>
          </>
        )}
      </View>
      {state === 'failed' ? <FailedSend message={message} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
