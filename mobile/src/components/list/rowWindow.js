import { watchScroller } from './watchScroller';

const DRAWN_BEYOND = 400;

/**
 * Knows where each row of a browser's scroller lies, drawn or not, and holds the highest one in
 * sight still. A row is `{id, key}`, and is not followed once its `key` has changed.
 */
export function createRowWindow(usualHeight) {
  const heights = new Map();
  let frame, body, onChange;
  let [rows, inSight, isScrolled] = [[], [], false];

  const heightOf = (some) =>
    some.reduce((sum, { id }) => sum + (heights.get(id) ?? usualHeight), 0);

  /** The rows, each with its `top` and `bottom` in what is scrolled. */
  function measure() {
    for (const cell of body.children)
      heights.set(cell.dataset.row, cell.getBoundingClientRect().height);
    let bottom = body.offsetTop;
    return rows.map((row) => ({ ...row, top: bottom, bottom: (bottom += heightOf([row])) }));
  }

  /** Scrolls by as much as the rows in sight have moved since they were last seen. */
  function steady() {
    const placed = measure();
    const tops = new Map(placed.map(({ key, top }) => [key, top]));
    const anchor = frame.scrollTop > 0 && inSight.find(({ key }) => tops.has(key));
    const moved = anchor ? tops.get(anchor.key) - anchor.top : 0;
    if (Math.abs(moved) >= 0.5) frame.scrollTop += moved;

    const { scrollTop, clientHeight } = frame;
    isScrolled = scrollTop > 0;
    inSight = placed.filter(
      ({ top, bottom }) => bottom > scrollTop + 1 && top < scrollTop + clientHeight,
    );
    return { placed, hasMoved: moved !== 0 };
  }

  /** The keys scroll only while the focus is in the list, and it would leave with its row. */
  function keepFocus(staying) {
    const focused = [...body.children].find((cell) => cell.matches(':focus-within'));
    if (focused && !staying.some(({ id }) => id === focused.dataset.row))
      frame.focus({ preventScroll: true });
  }

  return {
    heightOf,

    attach(scroller, rowsParent, listener) {
      [frame, body, onChange] = [scroller, rowsParent, listener];
      return watchScroller(frame, body, onChange);
    },

    /** Call after every change to the rows. */
    hold(next) {
      rows = next;
      // At the top nothing is held, and asking would make the browser lay the page out early.
      if (!isScrolled || frame.clientHeight === 0) return;
      // Rows that came above may have pushed those in sight out of what is drawn.
      if (steady().hasMoved) onChange();
    },

    /** Which rows are `near` enough to be drawn. Null while the list has no size. */
    look() {
      const room = frame.clientHeight;
      if (room === 0) return null;
      const { placed } = steady();
      const { scrollTop, scrollHeight } = frame;
      const from = placed.filter(({ bottom }) => bottom < scrollTop - DRAWN_BEYOND).length;
      const end = scrollTop + room + DRAWN_BEYOND;
      const to = placed.filter(({ top }) => top < end).length;
      keepFocus(placed.slice(from, to));
      // Room is kept for rows that are yet to come, so that they are drawn at once.
      const spare = Math.max(0, Math.ceil((end - (placed.at(-1)?.bottom ?? 0)) / usualHeight));
      return { near: { from, to: to + spare }, isNearEnd: scrollHeight - scrollTop < 2 * room };
    },

    goTo({ index, viewPosition }) {
      const { top, bottom } = steady().placed[index];
      frame.scrollTop = top - (frame.clientHeight - (bottom - top)) * viewPosition;
    },
  };
}
