import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import GrowingInput from '../../components/GrowingInput';
import IconButton from '../../components/IconButton';
import { useTexts } from '../../i18n/texts';
import { type } from '../../theme/fonts';
import { colors, radius, space, tones } from '../../theme/tokens';

/** The box and its buttons. Other props go to the input. */
export default function ComposerField({
  isNote,
  hasFiles,
  canSend,
  isListOpen,
  onAttach,
  onSavedReplies,
  onRecord,
  onSend,
  ...input
}) {
  const { t } = useTexts();
  const replyPlaceholder = hasFiles ? 'staged.captionPlaceholder' : 'composer.placeholder';

  return (
    <View style={[styles.field, isNote && styles.noteField]}>
      {isNote ? null : (
        <IconButton
          icon={Plus}
          color="accent"
          label={t('attach.choices')}
          onPress={onAttach}
          style={styles.attach}
        />
      )}
      <GrowingInput
        {...input}
        aria-label={t(isNote ? 'composer.noteLabel' : 'composer.label')}
        placeholder={t(isNote ? 'composer.notePlaceholder' : replyPlaceholder)}
        placeholderTextColor={colors.muted}
        style={styles.input}
      />
      {isNote ? null : (
        <IconButton
          icon={Zap}
          size={20}
          color={isListOpen ? 'accent' : 'muted'}
          label={t('savedReplies.title')}
          aria-expanded={isListOpen}
          onPress={onSavedReplies}
        />
      )}
      {onRecord ? (
        <IconButton
          icon={Mic}
          size={20}
          color="muted"
          label={t('voice.record')}
          onPress={onRecord}
        />
      ) : null}
      <Button
        compact
        kind={canSend ? 'main' : 'plain'}
        label={t(isNote ? 'composer.addNote' : 'composer.send')}
        disabled={!canSend}
        onPress={onSend}
        style={isNote && canSend && styles.noteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 5,
    borderWidth: 1,
    borderColor: colors.composerField,
    borderRadius: radius.bar,
    backgroundColor: colors.composerField,
  },
  attach: { marginRight: -space.sm },
  noteField: { borderColor: tones.note.border, backgroundColor: tones.note.fill },
  noteButton: { backgroundColor: tones.note.text },
  input: {
    ...type.message,
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingLeft: space.sm,
    paddingVertical: 10,
    color: colors.text,
  },
});
