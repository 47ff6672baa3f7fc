import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { textProblem } from '../../../../rules/messages.js';
import Button from '../../components/Button';
import InlineError from '../../components/InlineError';
import { draftChanged, selectDraft } from '../../redux/drafts';
import { sendMessage } from '../../redux/sendQueue';
import { type } from '../../theme/fonts';
import { colors, radius, space } from '../../theme/tokens';

export default function Composer({ conversation: { id: conversationId, channel } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const text = useSelector((state) => selectDraft(state, conversationId));
  const problem = textProblem(text, channel);
  const setText = (next) => dispatch(draftChanged({ conversationId, text: next }));

  function send() {
    dispatch(sendMessage(conversationId, { text }));
    setText('');
  }

  return (
    <View style={styles.bar}>
      <InlineError error={problem?.code === 'text_too_long' && problem} />
      <View style={styles.field}>
        <TextInput
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.muted}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Button
          compact
          kind={problem ? 'plain' : 'main'}
          label={t('composer.send')}
          disabled={Boolean(problem)}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, padding: space.md, backgroundColor: colors.composer },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: 6,
    paddingLeft: space.lg,
    borderRadius: radius.bar,
    backgroundColor: colors.composerField,
  },
  input: { ...type.message, flex: 1, maxHeight: 140, paddingVertical: 10, color: colors.text },
});
