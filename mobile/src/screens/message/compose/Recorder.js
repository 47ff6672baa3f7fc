import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { useRecorder } from '../../../device/useRecorder';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { useUnloadQuestion } from '../../../hooks/useUnloadQuestion';
import { useTexts } from '../../../i18n/texts';
import { colors, radius, space } from '../../../theme/tokens';
import { clockOf } from '../media/Recording';
import { stopPlayback } from '../media/usePlayback';

const LONGEST_SECONDS = 600;

const explained = (problem) =>
  problem instanceof Error ? { code: 'microphone_missing' } : problem;

/** Records for as long as it is shown. `onEnd` gets `{files, problem}`; a discarded note is no file. */
export default function Recorder({ onEnd }) {
  const { t } = useTexts();
  const recorder = useRecorder();
  const isOnScreen = useIsOnScreen();
  const [seconds, setSeconds] = useState(null);
  const isStopping = useRef(false);
  const isRecording = seconds !== null;
  useUnloadQuestion(isRecording);
  const fail = (problem) => onEnd({ files: [], problem: explained(problem) });

  function stop() {
    if (isStopping.current) return;
    isStopping.current = true;
    const keep = (file) =>
      file.size > 0
        ? onEnd({ files: [{ ...file, type: 'voice', name: 'voice' }] })
        : fail({ code: 'recording_unreadable' });
    recorder.stop().then(keep, fail);
  }

  const start = useEffectEvent(() => recorder.start().then(() => setSeconds(0), fail));
  useEffect(() => {
    stopPlayback();
    start();
  }, []);

  useEffect(() => {
    if (!isRecording) return undefined;
    const startedAt = performance.now();
    const timer = setInterval(() => setSeconds((performance.now() - startedAt) / 1000), 250);
    return () => clearInterval(timer);
  }, [isRecording]);

  // The microphone never stays on out of sight, and what was said is kept.
  const stopNow = useEffectEvent(stop);
  const isOver = isRecording && (!isOnScreen || seconds >= LONGEST_SECONDS);
  useEffect(() => {
    if (isOver) stopNow();
  }, [isOver]);

  // Also when another chat takes this one's place. A layout effect ends before the microphone is let go.
  const stopIfRecording = useEffectEvent(() => isRecording && stop());
  useLayoutEffect(() => () => void stopIfRecording(), []);

  function discard() {
    isStopping.current = true;
    onEnd({ files: [] });
  }

  return (
    <View style={styles.bar}>
      <IconButton icon={Trash} size={20} label={t('voice.discard')} onPress={discard} />
      {isRecording ? <View style={styles.dot} /> : null}
      <AppText role="status" color="soft" numberOfLines={1} style={styles.words}>
        {t(isRecording ? 'voice.recording' : 'voice.starting')}
      </AppText>
      {isRecording ? <AppText role="timer">{clockOf(seconds)}</AppText> : null}
      <IconButton
        icon={Square}
        size={18}
        color="onAccent"
        label={t('voice.stop')}
        disabled={!isRecording}
        onPress={stop}
        style={styles.stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    borderRadius: radius.bar,
    backgroundColor: colors.composerField,
  },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.danger },
  words: { flex: 1 },
  stop: { borderRadius: radius.full, backgroundColor: colors.accent },
});
