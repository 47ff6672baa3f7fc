import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShort } from '../hooks/useIsShort';
import { space } from '../theme/tokens';
import AboveKeyboard from './AboveKeyboard';
import { useReportForm } from './formInFront';
import { usePaneAround } from './paneContext';
import Screen from './Screen';

/** A scrolling form between its `header` and a pinned `footer`, all kept above the keyboard. */
export default function FormScreen({ header, footer, contentStyle, children }) {
  const isWholeScreen = usePaneAround() === null;
  // A pane is already clear of the keyboard.
  const Frame = isWholeScreen ? AboveKeyboard : Fragment;
  // A low window has no room to pin it.
  const isPinned = !useIsShort();
  useReportForm(isWholeScreen);
  return (
    <Screen>
      {header}
      <Frame>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.fields, contentStyle]}
        >
          {children}
          {footer && !isPinned ? <View style={styles.end}>{footer}</View> : null}
        </ScrollView>
        {footer && isPinned ? <View style={styles.footer}>{footer}</View> : null}
      </Frame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: space.lg, padding: space.lg },
  end: { gap: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
