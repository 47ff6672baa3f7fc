/** Calls `onChange` when a browser's `frame` scrolls, or it or its `content` is resized. Gives the way to stop. */
export function watchScroller(frame, content, onChange) {
  const sizes = new ResizeObserver(onChange);
  for (const observed of [frame, content]) sizes.observe(observed);
  frame.addEventListener('scroll', onChange, { passive: true });
  return () => {
    sizes.disconnect();
    frame.removeEventListener('scroll', onChange);
  };
}
