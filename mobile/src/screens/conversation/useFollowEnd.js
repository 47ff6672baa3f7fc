import { useEffect, useRef, useState } from 'react';

const NEAR = 120;

/** Keeps a list's newest row in sight when its agent sends, and when the keyboard takes room. */
export function useFollowEnd(messages) {
  const ref = useRef(null);
  const isAtEnd = useRef(true);
  const offset = useRef(0);
  const [isAway, setIsAway] = useState(false);
  const toEnd = () => ref.current?.scrollToEnd({ animated: false });

  const { queued } = messages.at(-1) ?? {};
  const sent = queued && `${queued.clientId} ${queued.problem?.code}`;
  useEffect(() => {
    if (sent) toEnd();
  }, [sent]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    // Only scrolling up leaves the end; a list that has just shrunk reports a gap below too.
    if (below < NEAR || contentOffset.y < offset.current) isAtEnd.current = below < NEAR;
    offset.current = contentOffset.y;
    setIsAway(below > layoutMeasurement.height / 2);
  }

  return { list: { ref, onScroll }, onResize: () => isAtEnd.current && toEnd(), isAway, toEnd };
}
