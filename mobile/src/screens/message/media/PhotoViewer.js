import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme/tokens';
import { useArrowKeys } from './useArrowKeys';
import { usePicture } from './usePicture';
import Viewer from './Viewer';
import Zoomable from './Zoomable';

function Steps({ at, total, onStep }) {
  const { t } = useTexts();
  // Not `disabled`, which would drop the focus out of the viewer at either end.
  const step = (by, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      color={at + by >= 0 && at + by < total ? 'text' : 'fieldBorder'}
      onPress={() => onStep(by)}
    />
  );
  return (
    <>
      {step(-1, ChevronLeft, t('album.previous'))}
      <AppText variant="label" color="soft" aria-live="polite">
        {t('album.place', { place: at + 1, total })}
      </AppText>
      {step(1, ChevronRight, t('album.next'))}
    </>
  );
}

/** One of `photos` at full size, with swipes, arrows and keys to the others. */
export default function PhotoViewer({ photo, photos, onShow, onShowInChat, onClose }) {
  const { t } = useTexts();
  const { attachment, message } = photo;
  const { image, hasFailed, retry } = usePicture(attachment, 'url');
  const thumbnail = usePicture(attachment, 'thumbnailUrl').image.source;
  const at = photos.indexOf(photo);
  const step = (by) => photos[at + by] && onShow(photos[at + by]);
  useArrowKeys(step);

  const footer = (
    <View style={styles.footer}>
      {photos.length > 1 ? <Steps at={at} total={photos.length} onStep={step} /> : null}
      {onShowInChat ? (
        <Button kind="link" label={t('search.showInChat')} onPress={() => onShowInChat(message)} />
      ) : null}
    </View>
  );
  return (
    <Viewer
      attachment={attachment}
      error={hasFailed && { code: 'photo_not_loaded' }}
      footer={footer}
      onRetry={retry}
      onClose={onClose}
    >
      <Zoomable key={photo.key} onSwipe={step}>
        <Image
          {...(hasFailed ? { source: thumbnail } : image)}
          accessible
          accessibilityLabel={t('media.fullPhoto')}
          placeholder={thumbnail}
          placeholderContentFit="contain"
          contentFit="contain"
          allowDownscaling={false}
          style={styles.photo}
        />
      </Zoomable>
    </Viewer>
  );
}

const styles = StyleSheet.create({
  // A browser would drag the picture out of the page in place of the swipe.
  photo: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
});
