import { ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useTexts } from '../i18n/texts';
import { colors, radius, space } from '../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import InlineError from './shared/InlineError';
import Overlay from './Overlay';

/** A confirmation, shown for as long as it is rendered. It holds the focus until it is answered. */
export default function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  onCancel,
}) {
  const { t } = useTexts();
  return (
    <Overlay transparent aria-label={title} onRequestClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrim}>
        <Surface mode="flat" style={styles.card}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {text ? <AppText color="soft">{text}</AppText> : null}
          <InlineError error={error} />
          <View style={styles.answers}>
            <Button
              compact
              kind="plain"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.answer}
            />
            <Button
              compact
              kind={danger ? 'danger' : 'main'}
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
              style={styles.answer}
            />
          </View>
        </Surface>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.search,
    backgroundColor: colors.card,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginTop: space.sm },
  answer: { flexGrow: 1 },
});
