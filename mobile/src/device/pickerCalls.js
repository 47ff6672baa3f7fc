import { useEffect } from 'react';

let waiting = 0;
let hasOutlivedActivity = false;

/** Runs a call that puts the camera or the photo picker in front. */
export async function inPicker(launch, options) {
  waiting += 1;
  try {
    return await launch(options);
  } finally {
    waiting -= 1;
    hasOutlivedActivity &&= waiting > 0;
  }
}

export const isPicking = () => waiting > 0;

/**
 * Android can destroy the activity behind the picker and leave JavaScript running. Expo then never
 * ends that call, and cancels every later one.
 */
export const isPickerStuck = () => hasOutlivedActivity;

/** For the root component, which is unmounted when the activity is destroyed. */
export function useActivityEnd() {
  useEffect(() => () => void (hasOutlivedActivity = isPicking()), []);
}
