import { useState } from 'react';

/** `value`, or while `isHeld` what it was when the hold began. */
export function useHeld(value, isHeld) {
  const [held, setHeld] = useState(value);
  if (!isHeld && held !== value) setHeld(value);
  return isHeld ? held : value;
}
