import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useAgent } from '../../hooks/useAgent';
import { useTexts } from '../../i18n/texts';
import { sendAnyway } from '../../redux/heldReplies';
import { queuedMessageDiscarded } from '../../redux/sendQueue';
import { radius, space, tones } from '../../theme/tokens';

/** The choice under a reply that a colleague overtook. */
export default function HeldReply({ entry }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { code, sentBy, assigneeId } = entry.problem;
  const name = useAgent(sentBy ?? assigneeId)?.displayName ?? t('history.colleague');

  return (
    <View style={styles.card}>
      <AppText role="alert" variant="small" style={styles.reason}>
        {t(code === 'taken_meanwhile' ? 'message.heldTaken' : 'held.reason', { name })}
      </AppText>
      <View style={styles.choices}>
        <Button
          compact
          kind="plain"
          label={t('held.discard')}
          onPress={() => dispatch(queuedMessageDiscarded(entry.clientId))}
        />
        <Button compact label={t('held.sendAnyway')} onPress={() => dispatch(sendAnyway(entry))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: tones.orange.fill,
  },
  reason: { color: tones.orange.text },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
