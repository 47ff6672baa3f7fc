import { useState } from 'react';

/** `value`, or while `isFrozen` what it was just before. */
export function useFrozen(value, isFrozen) {
  const [last, setLast] = useState(value);
  if (!isFrozen && last !== value) setLast(value);
  return isFrozen ? last : value;
}
