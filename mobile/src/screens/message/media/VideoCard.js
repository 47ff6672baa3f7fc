import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BubbleCard from '../BubbleCard';
import { Trouble } from './FileCard';
import { fileSize } from './fileSize';
import { useWithAddress } from './useAddress';
import Viewer from './Viewer';

function VideoViewer({ attachment, address, onClose }) {
  const player = useVideoPlayer(address);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);

  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [player, status]);

  return (
    <Viewer
      attachment={attachment}
      error={status === 'error' && { code: 'video_not_played' }}
      onClose={onClose}
    >
      <VideoView player={player} playsInline contentFit="contain" style={styles.video} />
    </Viewer>
  );
}

/** Nothing of a video is fetched until it is pressed. */
export default function VideoCard({ attachment, title }) {
  const { t } = useTranslation();
  const [address, setAddress] = useState(null);
  const { start, isBusy, error } = useWithAddress(attachment, async (getAddress) =>
    setAddress(await getAddress()),
  );

  return (
    <>
      <BubbleCard
        icon={Play}
        title={title}
        detail={attachment.size ? fileSize(attachment.size) : null}
        action={t('media.playVideo')}
        busy={isBusy}
        onPress={start}
      />
      <Trouble error={error} />
      {address ? (
        <VideoViewer attachment={attachment} address={address} onClose={() => setAddress(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
