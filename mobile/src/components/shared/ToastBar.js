import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { selectUndo, toastDismissed, toastShown } from '../../redux/toast';
import { callForEach } from '../../redux/triage';
import { colors, radius, space } from '../../theme/tokens';
import AppText from '../AppText';
import Button from '../Button';
import { useIsFormInFront } from '../formInFront';

// At the bottom it would cover the newest message, the composer or a screen's main button. A form's
// first field lies here, so over a form it covers the title instead.
const UNDER_HEADER = 104;

export default function ToastBar({ text, onReturnToChat }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const undo = useSelector(selectUndo);
  const top = useSafeAreaInsets().top + (useIsFormInFront() ? 0 : UNDER_HEADER);

  async function takeBack() {
    dispatch(toastDismissed());
    if (undo.returnTo) onReturnToChat(undo.returnTo);
    const [refusal] = await dispatch(callForEach('updateConversation', undo.calls));
    if (refusal) dispatch(toastShown(errorMessage(t, refusal.error)));
  }

  return (
    <Snackbar
      key={`${text} ${undo?.calls[0].id}`}
      visible
      role="alert"
      duration={undo ? 8000 : 4000}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={[styles.place, { top }]}
      style={[styles.toast, !undo && styles.untouchable]}
    >
      {undo ? (
        <View style={styles.offer}>
          <AppText variant="small" numberOfLines={2} style={styles.text}>
            {text}
          </AppText>
          <Button kind="link" label={t('triage.undo')} onPress={takeBack} />
        </View>
      ) : (
        text
      )}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { bottom: 'auto', maxWidth: 420, alignSelf: 'center' },
  toast: { borderWidth: 1, borderColor: colors.fieldBorder, borderRadius: radius.field },
  untouchable: { pointerEvents: 'none' },
  offer: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.md },
  text: { flex: 1 },
});
