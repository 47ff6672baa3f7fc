import { useEffect, useRef } from 'react';
import { useShortcuts } from '../shortcuts/useShortcuts';

/** The keys that open the next and the previous row. */
export function useRowKeys({ rows, list, chosenId, onOpen }) {
  const at = rows.findIndex(({ id }) => id === chosenId);
  // A chat that is read or answered may leave the list, and the next then has its place.
  const lastPlace = useRef(0);
  useEffect(() => {
    if (at >= 0 || !chosenId) lastPlace.current = Math.max(at, 0);
  }, [at, chosenId]);

  function open(wanted) {
    const index = Math.min(Math.max(wanted, 0), rows.length - 1);
    if (index < 0 || index === at) return;
    onOpen(rows[index].id);
    list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  useShortcuts({
    next: () => open(at < 0 ? lastPlace.current : at + 1),
    previous: () => open(lastPlace.current - 1),
  });
}
