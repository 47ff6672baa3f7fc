import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAgent } from '../../hooks/useAgent';
import { timeOfDay } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { isHeld } from '../../redux/heldReplies';
import { space } from '../../theme/tokens';
import FailedSend from './FailedSend';
import { stageOf } from './runs';

const MARKS = {
  sending: { icon: Clock, color: 'muted' },
  sent: { icon: Check, color: 'muted' },
  delivered: { icon: CheckCheck, color: 'muted' },
  read: { icon: CheckCheck, color: 'accent' },
  failed: { icon: CircleAlert, color: 'danger' },
};

const unsignedKey = ({ senderType }) =>
  senderType === 'automatic' ? 'message.sentAutomatically' : 'message.sentOutside';

function markKey({ sentPart, attachments }, stage) {
  if (!sentPart) return `message.${stage}`;
  return `message.partlySent.${attachments[0].type === 'photo' ? 'photo' : 'file'}.${sentPart}`;
}

/** Who sent a message and when (if `isSigned`), and how far it has got (if `isMarked`). */
export default function MessageFooter({ message, isSigned, isMarked }) {
  const { t } = useTexts();
  const { direction, sentBy, createdAt, editedAt, deletedAt, queued } = message;
  const agent = useAgent(sentBy);
  const sender = direction === 'out' && !sentBy ? t(unsignedKey(message)) : agent?.displayName;
  const words = [
    isSigned && sender,
    isSigned && timeOfDay(createdAt),
    editedAt && !deletedAt && t('message.edited'),
  ].filter(Boolean);
  // A held reply has not failed, and the timeline asks about it.
  const stage = isMarked && !isHeld(queued) ? stageOf(message) : null;
  const mark = MARKS[stage];

  if (words.length === 0 && !mark) return null;
  return (
    <>
      <View style={styles.line}>
        <AppText variant="tiny" color="muted" style={styles.words}>
          {words.join(' · ')}
        </AppText>
        {mark ? (
          <>
            <Icon of={mark.icon} size={13} color={mark.color} />
            <AppText variant="tiny" color={mark.color} style={styles.mark}>
              {t(markKey(message, stage))}
            </AppText>
          </>
        ) : null}
      </View>
      {stage === 'failed' ? <FailedSend key={message.clientId} message={message} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingTop: 2,
  },
  mark: { flexShrink: 0, maxWidth: '60%' },
  words: { flexShrink: 1, minWidth: 0 },
});
