import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePicture } from './usePicture';
import Viewer from './Viewer';
import Zoomable from './Zoomable';

/** A photo at full size. Its `thumbnail` stands in until it has loaded. */
export default function PhotoViewer({ attachment, thumbnail, onClose }) {
  const { t } = useTranslation();
  const { image, hasFailed, retry } = usePicture(attachment, 'url');

  return (
    <Viewer
      attachment={attachment}
      error={hasFailed && { code: 'photo_not_loaded' }}
      onRetry={retry}
      onClose={onClose}
    >
      <Zoomable>
        <Image
          {...(hasFailed ? { source: thumbnail } : image)}
          accessible
          accessibilityLabel={t('media.fullPhoto')}
          placeholder={thumbnail}
          placeholderContentFit="contain"
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </Zoomable>
    </Viewer>
  );
}
