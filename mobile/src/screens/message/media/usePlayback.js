import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useSyncExternalStore } from 'react';
import { useWithAddress } from './useAddress';

// One recording sounds at a time. It is kept here and not in its row, which a list may reuse.
const IDLE = { currentTime: 0, duration: 0 };
const statuses = new Map();
const listeners = new Set();
let sounding = null;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setStatus(key, status) {
  if (status) statuses.set(key, status);
  else statuses.delete(key);
  listeners.forEach((listener) => listener());
}

export function stopPlayback() {
  const { key, player } = sounding ?? {};
  sounding = null;
  player?.pause();
  player?.release();
  if (!statuses.get(key)?.hasFailed) setStatus(key, null);
}

function follow(mine, { playing, isLoaded, currentTime, duration, didJustFinish, error }) {
  const { key, player } = mine;
  if (sounding !== mine) return;
  if (didJustFinish) return setStatus(key, { currentTime: 0, duration, hasEnded: true });
  // Started only once loaded, as a browser throws when told to play what it cannot.
  if (isLoaded && !mine.hasStarted) {
    mine.hasStarted = true;
    player.play();
  }
  const before = statuses.get(key);
  setStatus(key, {
    playing,
    currentTime,
    // A browser knows the length of a fresh recording only once it has played it.
    duration: Number.isFinite(duration) ? duration : 0,
    isLoading: !isLoaded,
    hasEnded: before.hasEnded && !playing,
    hasFailed: before.hasFailed || Boolean(error),
  });
}

async function start(key, getAddress) {
  stopPlayback();
  const mine = (sounding = { key });
  const [uri] = await Promise.all([getAddress(), setAudioModeAsync({ playsInSilentMode: true })]);
  if (sounding !== mine) return;
  mine.player = createAudioPlayer({ uri }, { updateInterval: 200 });
  setStatus(key, { ...IDLE, isLoading: true });
  mine.player.addListener('playbackStatusUpdate', (status) => follow(mine, status));
}

/** Plays the recording known by `key`. A chat may hold hundreds, so a player is made at the press. */
export function usePlayback(attachment, key) {
  const status = useSyncExternalStore(subscribe, () => statuses.get(key) ?? IDLE);
  const loading = useWithAddress(attachment, (getAddress) => start(key, getAddress));

  async function toggle() {
    const player = sounding?.key === key && sounding.player;
    if (!player) return loading.start();
    if (status.playing) return player.pause();
    if (status.hasEnded) await player.seekTo(0);
    player.play();
  }

  return {
    ...status,
    currentTime: status.hasEnded ? 0 : status.currentTime,
    isBusy: loading.isBusy || status.isLoading,
    error: loading.error,
    toggle,
  };
}
