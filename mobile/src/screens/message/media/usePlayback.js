import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useWithAddress } from './useAddress';

// The one recording that may sound, so that starting another pauses it.
let sounding = null;

function playAlone(player) {
  if (sounding !== player) sounding?.pause();
  sounding = player;
  player.play();
}

/** Plays a recording. A chat may hold hundreds, so the player is made at the first press. */
export function usePlayback(attachment) {
  const playback = useRef({ player: null, isGone: false });
  const [status, setStatus] = useState({ currentTime: 0, duration: 0 });

  function onStatus({ playing, isLoaded, currentTime, duration, didJustFinish, error }) {
    const { player } = playback.current;
    if (didJustFinish) return setStatus({ currentTime: 0, duration, hasEnded: true });
    // Started only once loaded, as a browser throws when told to play what it cannot.
    if (isLoaded && playback.current.isWaiting) {
      playback.current.isWaiting = false;
      playAlone(player);
    }
    setStatus((before) => ({
      playing,
      currentTime,
      duration,
      isLoading: !isLoaded,
      hasEnded: before.hasEnded && !playing,
      hasFailed: before.hasFailed || Boolean(error),
    }));
  }

  const loading = useWithAddress(attachment, async (getAddress) => {
    const [uri] = await Promise.all([getAddress(), setAudioModeAsync({ playsInSilentMode: true })]);
    if (playback.current.isGone) return;
    const player = createAudioPlayer({ uri }, { updateInterval: 200 });
    Object.assign(playback.current, { player, isWaiting: true });
    setStatus({ currentTime: 0, duration: 0, isLoading: true });
    player.addListener('playbackStatusUpdate', onStatus);
  });

  useEffect(() => {
    const mine = playback.current;
    mine.isGone = false;
    return () => {
      mine.isGone = true;
      if (sounding === mine.player) sounding = null;
      mine.player?.pause();
      mine.player?.release();
    };
  }, []);

  async function toggle() {
    const { player } = playback.current;
    if (!player) return loading.start();
    if (status.playing) return player.pause();
    if (status.hasEnded) await player.seekTo(0);
    playAlone(player);
  }

  return {
    ...status,
    currentTime: status.hasEnded ? 0 : status.currentTime,
    isBusy: loading.isBusy || status.isLoading,
    error: loading.error,
    toggle,
  };
}
