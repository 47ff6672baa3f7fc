import { useEffect, useState } from 'react';

/** False until the component's first frame is on screen, for work that need not delay that frame. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    // A frame's callbacks run before it is drawn, so the second one comes after the first paint.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);

  return hasPainted;
}
