import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { textProblem } from '../../../../../rules/messages.js';
import Button from '../../../components/Button';
import InlineError from '../../../components/shared/InlineError';
import TextField from '../../../components/TextField';
import { space } from '../../../theme/tokens';
import LengthCounter from './LengthCounter';
import { useKeepTyped } from './WritingSheet';

/** The words that go with a phone request, and the button that sends them. */
export default function WordsForm({
  channel,
  initialText = '',
  sendLabel,
  busy,
  error,
  onSend,
  ...field
}) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: initialText } });
  const text = useWatch({ control, name: 'text' });
  const problem = textProblem(text, channel);
  useKeepTyped(formState.isDirty);

  return (
    <View style={styles.form}>
      <TextField multiline control={control} name="text" {...field} />
      <LengthCounter text={text} channel={channel} />
      <InlineError error={problem?.code === 'text_too_long' ? problem : error} />
      <Button
        label={sendLabel}
        disabled={Boolean(problem)}
        busy={busy || formState.isSubmitting}
        onPress={handleSubmit(() => onSend(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md, paddingHorizontal: space.lg } });
