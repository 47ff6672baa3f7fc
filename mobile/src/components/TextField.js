import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTexts } from '../i18n/texts';
import { fonts, oneLineInput } from '../theme/fonts';
import { colors, radius, sizes, space } from '../theme/tokens';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';

/** A react-hook-form text field with its label and error. Other props go to the input. */
export default function TextField({ control, name, label, hint, icon, secret, style, ...input }) {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} value={value} error={fieldState.error} style={style}>
      <View style={[styles.frame, isFocused && styles.focused, fieldState.error && styles.wrong]}>
        {icon ? <Icon of={icon} size={20} color="accent" /> : null}
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={secret && !isRevealed}
          placeholderTextColor={colors.muted}
          {...input}
          style={[styles.input, input.multiline ? styles.lines : oneLineInput]}
        />
        {secret ? (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="muted"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  lines: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
