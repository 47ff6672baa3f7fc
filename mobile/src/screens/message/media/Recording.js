import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Tappable from '../../../components/Tappable';
import { playsOgg } from '../../../device/audioFormats';
import { useTexts } from '../../../i18n/texts';
import { colors, radius, space } from '../../../theme/tokens';
import { Disc } from '../BubbleCard';
import { useBubble } from '../bubbleContext';
import FileCard, { Trouble } from './FileCard';
import { usePlayback } from './usePlayback';

export const clockOf = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** A voice message or audio file. One that this device cannot play is offered as a file. */
export default function Recording({ attachment, fileKey, title }) {
  const { t } = useTexts();
  const { palette, onLongPress } = useBubble();
  const { playing, currentTime, duration, isBusy, hasFailed, error, toggle } = usePlayback(
    attachment,
    fileKey,
  );
  const name = attachment.type === 'voice' ? t('message.kinds.voice') : title;
  const played = duration > 0 ? Math.min(1, currentTime / duration) : 0;

  if (attachment.mimeType === 'audio/ogg' && !playsOgg())
    return <FileCard attachment={attachment} title={name} detail={t('voice.noOgg')} />;
  if (hasFailed)
    return <FileCard attachment={attachment} title={name} detail={t('media.notPlayed')} />;
  return (
    <>
      <Tappable
        aria-label={t(playing ? 'media.pause' : 'media.play', { name })}
        aria-busy={isBusy}
        onPress={toggle}
        onLongPress={onLongPress}
        style={styles.player}
      >
        <Disc icon={playing ? Pause : Play} busy={isBusy} />
        <View style={styles.progress}>
          <View style={[styles.track, { backgroundColor: palette.inset }]}>
            <View style={{ width: `${played * 100}%`, backgroundColor: colors[palette.strong] }} />
          </View>
          <AppText variant="caption" color={palette.softColor} numberOfLines={1}>
            {duration > 0 ? `${clockOf(currentTime)} / ${clockOf(Math.round(duration))}` : name}
          </AppText>
        </View>
      </Tappable>
      <Trouble error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: 220,
    maxWidth: '100%',
    padding: space.sm,
    paddingRight: space.md,
  },
  progress: { flex: 1, gap: space.xs, paddingTop: space.md },
  track: { flexDirection: 'row', height: 6, overflow: 'hidden', borderRadius: radius.full },
});
