import { watchScroller } from '../../../components/list/watchScroller';
import { NEAR_END } from './nearEnd';

/**
 * Keeps a browser's reversed column in its place: at its end while it follows, and otherwise with
 * the lowest row in sight held still. Its `scrollTop` is 0 at the end and negative above it.
 */
export function createScroller() {
  let frame, content, anchor;
  let [isFollowing, mayFollow, wasHidden, top, height] = [true, true, false, 0, 0];

  const rowElements = () => [...content.querySelectorAll(':scope > [data-row]')];
  const depthOf = (row) => content.getBoundingClientRect().bottom - row.getBoundingClientRect().top;

  function lowestInSight() {
    const limit = frame.getBoundingClientRect().bottom + NEAR_END;
    const rows = rowElements();
    return rows.findLast((row) => row.getBoundingClientRect().bottom <= limit) ?? rows[0];
  }

  function remember() {
    const row = isFollowing ? null : lowestInSight();
    anchor = row && { row, depth: depthOf(row) };
    [top, height] = [frame.scrollTop, content.offsetHeight];
  }

  function hold() {
    // A screen under another has no size, and a browser may forget how far it was scrolled.
    if (frame.clientHeight === 0) return void (wasHidden = true);
    if (wasHidden) frame.scrollTop = top;
    wasHidden = false;
    // A scroll can come to our notice only after the change that follows it.
    if (Math.abs(frame.scrollTop - top) >= 1)
      isFollowing = mayFollow && -frame.scrollTop <= NEAR_END;

    if (isFollowing) {
      if (content.offsetHeight !== height) frame.scrollTop = 0;
    } else if (anchor?.row.isConnected) {
      const moved = depthOf(anchor.row) - anchor.depth;
      if (Math.abs(moved) >= 0.5) frame.scrollTop -= moved;
    }
    if (mayFollow && -frame.scrollTop <= NEAR_END) isFollowing = true;
    remember();
  }

  return {
    attach(element, onChange) {
      [frame, content] = [element, element.firstElementChild];
      function changed() {
        hold();
        onChange();
      }
      return watchScroller(frame, content, changed);
    },

    goTo({ rowKey, isCentered }) {
      const row = rowKey && rowElements().find(({ dataset }) => dataset.row === rowKey);
      const spare = row && isCentered ? Math.max(0, frame.clientHeight - row.offsetHeight) / 2 : 0;
      frame.scrollTop = row ? frame.clientHeight - depthOf(row) - spare : 0;
      isFollowing = !row;
      remember();
    },

    /** Call after every change to the rows. */
    hold(state) {
      // Rows that join the end are still to be read, so following starts only after them.
      mayFollow &&= state.mayFollow;
      isFollowing &&= state.mayFollow;
      hold();
      mayFollow = state.mayFollow;
    },

    look() {
      const room = frame.clientHeight;
      if (room === 0) return null;
      const [below, above] = [-frame.scrollTop, content.offsetHeight - room + frame.scrollTop];
      return {
        isAtEnd: below <= NEAR_END,
        isNearEnd: below < room,
        isNearStart: above < room,
        hasRoom: content.offsetHeight < room,
        lowestKey: anchor?.row.dataset.row,
      };
    },
  };
}
