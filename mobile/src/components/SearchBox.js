import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTexts } from '../i18n/texts';
import { fonts, oneLineInput } from '../theme/fonts';
import { colors, radius, space } from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchBox({ ref, label, value, onChange }) {
  const { t } = useTexts();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon of={Search} size={18} color="muted" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={200}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon={X}
          size={18}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingLeft: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.search,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    ...oneLineInput,
  },
});
