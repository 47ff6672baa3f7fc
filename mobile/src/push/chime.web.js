const NOTES_HZ = [880, 1320];
const [APART_S, FADE_S, LOUDNESS] = [0.12, 0.35, 0.2];

let audio = null;

/** A page may make sound only after a tap or a key. Safari takes that back whenever it is left. */
export function prepareChime(isWanted) {
  function wake() {
    if (!isWanted() || audio?.state === 'running') return;
    audio ??= new AudioContext();
    audio.resume().catch(() => {});
  }
  for (const name of ['pointerup', 'keydown']) window.addEventListener(name, wake, true);
}

export const canChime = () => audio?.state === 'running';

export function chime() {
  for (const [index, frequency] of NOTES_HZ.entries()) {
    const start = audio.currentTime + index * APART_S;
    const tone = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(LOUDNESS, start).exponentialRampToValueAtTime(0.001, start + FADE_S);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(start + FADE_S);
  }
}
