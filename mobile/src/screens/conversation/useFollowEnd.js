import { useEffect, useRef, useState } from 'react';

const NEAR = 120;

/** Keeps a list's newest row in sight when its agent sends, and when the keyboard takes room. */
export function useFollowEnd(messages) {
  const ref = useRef(null);
  const isAtEnd = useRef(true);
  const [isAway, setIsAway] = useState(false);
  const toEnd = () => ref.current?.scrollToEnd({ animated: false });

  const { queued } = messages.at(-1) ?? {};
  const sent = queued && `${queued.clientId} ${queued.problem?.code}`;
  useEffect(() => {
    if (sent) toEnd();
  }, [sent]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEnd.current = below < NEAR;
    setIsAway(below > layoutMeasurement.height / 2);
  }

  return { list: { ref, onScroll }, onResize: () => isAtEnd.current && toEnd(), isAway, toEnd };
}
