import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import InlineError from '../../../components/shared/InlineError';
import Overlay from '../../../components/Overlay';
import { dateAndTime } from '../../../i18n/dates';
import { useTexts } from '../../../i18n/texts';
import { colors, space } from '../../../theme/tokens';
import { useBubble } from '../bubbleContext';
import { useOpenFile } from './useAddress';

/** The full screen around a photo or video. `error` is its failure to show, if any. */
export default function Viewer({ attachment, error, footer, onRetry, onClose, children }) {
  const { t } = useTexts();
  const { message } = useBubble();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const opening = useOpenFile(attachment);
  const room = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  return (
    <Overlay aria-label={t(`message.kinds.${attachment.type}`)} onRequestClose={onClose}>
      <View style={[styles.page, room]}>
        <View style={styles.bar}>
          <IconButton icon={X} color="text" label={t('common.close')} onPress={onClose} />
          <AppText variant="label" color="soft" centered style={styles.fill}>
            {dateAndTime(message.createdAt)}
          </AppText>
          <IconButton
            icon={Download}
            color="text"
            label={t('media.openFile')}
            disabled={opening.isBusy}
            onPress={opening.start}
          />
        </View>
        <InlineError
          error={opening.error ?? error}
          onRetry={opening.error ? opening.start : onRetry}
          style={styles.error}
        />
        <View style={styles.fill}>{children}</View>
        {message.text ? (
          <AppText centered numberOfLines={4} style={styles.caption}>
            {message.text}
          </AppText>
        ) : null}
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  fill: { flex: 1 },
  error: { margin: space.sm },
  caption: { margin: space.lg },
});
