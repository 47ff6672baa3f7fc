import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { useAgent } from '../../hooks/useAgent';
import { dateAndTime, timeOfDay } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

function assignmentKey({ assigneeId, fromId, reason }, actorId) {
  if (actorId === null) return reason;
  if (assigneeId === actorId) return fromId ? 'tookOver' : 'took';
  if (assigneeId) return fromId === actorId ? 'handedOff' : 'assigned';
  return fromId === actorId ? 'released' : 'unassigned';
}

function keyOf(content, actorId) {
  switch (content.type) {
    case 'assigned':
      return assignmentKey(content, actorId);
    case 'status':
      return content.status;
    case 'snoozed':
      return content.until ? 'snoozedUntil' : 'snoozed';
    case 'spam':
      return content.spam ? 'spam' : 'notSpam';
    default:
      return content.type;
  }
}

/** Who did what to a chat. */
export default function ActivityRow({ activity: { content, sentBy, createdAt } }) {
  const { t } = useTexts();
  const nameOf = (agent) => agent?.displayName ?? t('history.colleague');
  const text = t(`history.${keyOf(content, sentBy)}`, {
    actor: nameOf(useAgent(sentBy)),
    assignee: nameOf(useAgent(content.assigneeId)),
    former: nameOf(useAgent(content.fromId)),
    minutes: content.minutes,
    until: content.until && dateAndTime(content.until),
  });

  return (
    <AppText variant="caption" color="muted" centered style={styles.line}>
      {`${text} · ${timeOfDay(createdAt)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xxl, paddingVertical: space.xs },
});
