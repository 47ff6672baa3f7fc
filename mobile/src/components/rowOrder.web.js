import { useEffect } from 'react';
import { View } from 'react-native';

const AT_REST_MS = 150;

function putInOrder(list) {
  const cells = [...list.children];
  const sorted = [...cells].sort((a, b) => a.dataset.index - b.dataset.index);
  if (sorted.every((cell, at) => cell === cells[at])) return;
  // An element that is moved loses the focus, so the others move around it.
  const kept = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[kept].before(...sorted.slice(0, kept));
  sorted[kept].after(...sorted.slice(kept + 1));
}

const timers = new WeakMap();

function Cell({ ref, index, ...props }) {
  useEffect(() => {
    const list = ref.current.parentElement;
    clearTimeout(timers.get(list));
    timers.set(list, setTimeout(putInOrder, AT_REST_MS, list));
  }, [ref, index]);

  return <View {...props} ref={ref} dataSet={{ index }} />;
}

/** The list reuses rows in any order, but the Tab key and screen readers follow the page's. */
export const rowOrder = { CellRendererComponent: Cell };
