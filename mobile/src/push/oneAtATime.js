/**
 * Wraps `work` so that it never overlaps itself: calls during a run share one more run. Each call
 * resolves once a run that began after it has ended.
 */
export function oneAtATime(work) {
  let last = Promise.resolve();
  let next = null;

  return () => {
    next ??= last = last
      .then(() => {
        next = null;
        return work();
      })
      .catch((error) => console.warn('Notifications could not be updated', error));
    return next;
  };
}
