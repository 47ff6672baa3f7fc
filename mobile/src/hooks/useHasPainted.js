import { useEffect, useState } from 'react';

// A list that starts from its end fills the screen in its third frame, and a callback precedes its frame.
const FRAMES = 4;

/** False until the component has filled the screen, for work that need not delay that. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    let frame;
    function wait(frames) {
      if (frames === 0) setHasPainted(true);
      else frame = requestAnimationFrame(() => wait(frames - 1));
    }
    wait(FRAMES);
    return () => cancelAnimationFrame(frame);
  }, []);

  return hasPainted;
}
