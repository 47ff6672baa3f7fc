import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnounced } from '../../hooks/useAnnounced';
import { selectToast, toastDismissed } from '../../redux/toast';
import { colors, radius, sizes } from '../../theme/tokens';

// At the bottom it would cover the newest message, the composer or a screen's main button.
const UNDER_HEADER = 104;

export default function Toast() {
  const dispatch = useDispatch();
  const text = useSelector(selectToast);
  const top = useSafeAreaInsets().top + UNDER_HEADER;
  useAnnounced(text);
  if (!text) return null;

  return (
    <Snackbar
      key={text}
      visible
      role="alert"
      duration={4000}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={[styles.place, { top }]}
      style={styles.toast}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { bottom: 'auto', maxWidth: sizes.column, alignSelf: 'center' },
  toast: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    pointerEvents: 'none',
  },
});
