import X from 'lucide-react-native/icons/x';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/texts';
import { colors, radius, sizes, space } from '../theme/tokens';
import AboveKeyboard from './AboveKeyboard';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import { WindowInsets } from './WindowInsets';

/** A bottom sheet, shown for as long as it is rendered. Back, Escape and the scrim close it too. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTexts();
  return (
    <Overlay transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <WindowInsets>
          <AboveKeyboard>
            {/* The sheet comes first, so that focus starts in it and not on the scrim. */}
            <View style={styles.fromBottom}>
              <View style={styles.sheet}>
                <View style={styles.underHomeBar} />
                <View style={styles.handle} />
                <View style={styles.head}>
                  <AppText role="heading" variant="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton
                    icon={X}
                    size={20}
                    color="muted"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </View>
                <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </View>
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={onClose}
                style={styles.outside}
              />
            </View>
          </AboveKeyboard>
        </WindowInsets>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fromBottom: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flex: 1 },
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
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1, minWidth: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
