import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnounced } from '../hooks/useAnnounced';
import { selectToast, toastDismissed } from '../redux/toast';
import { radius, sizes } from '../theme/tokens';

export default function Toast() {
  const dispatch = useDispatch();
  const text = useSelector(selectToast);
  useAnnounced(text);
  if (!text) return null;

  return (
    <Snackbar
      key={text}
      visible
      role="alert"
      duration={4000}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={styles.place}
      style={styles.toast}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Above the composer, and above a button that floats over the tab bar.
  place: { bottom: sizes.tabBar + sizes.field + 32, maxWidth: sizes.column, alignSelf: 'center' },
  toast: { borderRadius: radius.field, pointerEvents: 'none' },
});
