import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import { useTexts } from '../../../i18n/texts';
import { colors, radius, space } from '../../../theme/tokens';
import { OpenViewerContext, useBubble } from '../bubbleContext';
import { usePicture } from './usePicture';

export const PICTURE_WIDTH = 240;

/** Known before the picture loads, so that the list does not jump. Extreme shapes are cropped. */
function frameOf({ type, width, height }) {
  if (type === 'sticker') return styles.sticker;
  const ratio = width && height ? width / height : 4 / 3;
  return [styles.photo, { height: PICTURE_WIDTH / Math.min(2, Math.max(0.75, ratio)) }];
}

export function LoadingTile({ attachment, frame = frameOf(attachment) }) {
  const { t } = useTexts();
  return (
    <View style={[frame, styles.tile]}>
      <ActivityIndicator aria-label={t('media.loadingPhoto')} />
    </View>
  );
}

function BrokenPicture({ onRetry, style }) {
  const { t } = useTexts();
  return (
    <Tappable
      aria-label={`${t('media.notLoaded')}. ${t('common.retry')}`}
      onPress={onRetry}
      style={[style, styles.tile]}
    >
      <Icon of={ImageOff} color="soft" />
      <AppText role="alert" variant="caption" color="soft" centered>
        {t('media.notLoaded')}
      </AppText>
      <AppText variant="label" color="accent">
        {t('common.retry')}
      </AppText>
    </Tappable>
  );
}

/** A sticker, or a photo's thumbnail that opens the viewer. */
export default function Picture({ attachment, fileKey, frame = frameOf(attachment) }) {
  const { t } = useTexts();
  const { onLongPress } = useBubble();
  const isSticker = attachment.type === 'sticker';
  const { image, hasFailed, retry } = usePicture(attachment, isSticker ? 'url' : 'thumbnailUrl');
  const openViewer = use(OpenViewerContext);
  const alt = t(`message.kinds.${attachment.type}`);

  if (hasFailed) return <BrokenPicture onRetry={retry} style={frame} />;
  if (isSticker)
    return (
      <Image {...image} accessible accessibilityLabel={alt} contentFit="contain" style={frame} />
    );
  return (
    <Tappable
      aria-label={t('media.openPhoto')}
      onPress={() => openViewer({ key: fileKey })}
      onLongPress={onLongPress}
      style={frame}
    >
      <Image {...image} accessibilityLabel={alt} style={StyleSheet.absoluteFill} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: PICTURE_WIDTH,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.search,
    backgroundColor: colors.skeleton,
  },
  sticker: { width: 128, height: 128, borderRadius: radius.search },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.skeleton,
  },
});
