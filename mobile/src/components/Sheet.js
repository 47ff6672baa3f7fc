import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../theme/tokens';
import AboveKeyboard from './AboveKeyboard';
import AppText from './AppText';

/** A bottom sheet, shown for as long as it is rendered. Back, Escape and the scrim close it. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <AboveKeyboard>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={styles.outside}
          />
          <View style={styles.sheet}>
            <View style={styles.underHomeBar} />
            <View style={styles.handle} />
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </AboveKeyboard>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1, outlineWidth: 0 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '85%',
    paddingBottom: space.md,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.card,
  },
  underHomeBar: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    height: 80,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.fieldBorder,
  },
  title: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
