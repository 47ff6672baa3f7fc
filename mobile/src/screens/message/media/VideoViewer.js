import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Viewer from './Viewer';

export default function VideoViewer({ attachment, address, onClose }) {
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

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
