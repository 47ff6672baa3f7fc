import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAgent } from '../../hooks/useAgent';
import { timeOfDay } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { selectMe } from '../../redux/session';
import { radius, space, tones } from '../../theme/tokens';
import FailedSend from '../message/FailedSend';
import LinkedText from '../message/LinkedText';

/** A note spans the page, unlike any bubble, and says in words that the customer cannot see it. */
export default function NoteRow({ note }) {
  const { t } = useTexts();
  const author = useAgent(note.sentBy);
  const mentionsMe = useSelector((state) => note.mentions?.includes(selectMe(state)?.id));
  const details = [
    author?.displayName,
    note.state === 'sending' ? t('message.sending') : timeOfDay(note.createdAt),
    mentionsMe && t('notes.mentionsYou'),
  ];

  return (
    <View style={styles.note}>
      <View style={styles.head}>
        <Icon of={Lock} size={13} color={tones.note.text} />
        <AppText variant="caption" font="semibold" style={styles.title}>
          {t('notes.title')}
        </AppText>
      </View>
      <LinkedText selectable text={note.text} />
      <AppText variant="tiny" color="soft">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {note.state === 'failed' ? <FailedSend message={note} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 2,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.note.border,
    borderRadius: radius.field,
    backgroundColor: tones.note.fill,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1, color: tones.note.text },
});
