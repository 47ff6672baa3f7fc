import { useMemo, useRef } from 'react';
import { NEAR_END } from './nearEnd';

const isRecent = (time) => performance.now() - time < 1000;
const gapBelow = ({ content, offset, room }) => content - offset - room;

/**
 * Keeps a `FlashList`'s newest row in sight, whatever arrives and whatever room the keyboard takes,
 * until its agent scrolls up. Gives the props of the `list` and of the `frame` around it.
 * `onChange` must be stable, and gets all that has been noted whenever that may have changed.
 */
export function useFollowEnd(isFollowingAtFirst, onChange) {
  const ref = useRef(null);
  const place = useRef({
    isFollowing: isFollowingAtFirst,
    mayFollow: true,
    offset: 0,
    content: 0,
    room: 0,
  });

  return useMemo(() => {
    function note(changes) {
      const now = Object.assign(place.current, changes);
      now.isFollowing &&= now.mayFollow;
      onChange(now);
    }

    function toEnd() {
      note({ isFollowing: true });
      ref.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }

    function resize(changes) {
      note({ ...changes, resizedAt: performance.now() });
      const { isFollowing, content, room } = place.current;
      if (isFollowing) toEnd();
      else if (content > 0 && room > 0 && gapBelow(place.current) <= 1) note({ isFollowing: true });
    }

    function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const was = { ...place.current };
      const [offset, content, room] = [
        contentOffset.y,
        contentSize.height,
        layoutMeasurement.height,
      ];
      const hasResized = Math.abs(content - was.content) + Math.abs(room - was.room) > 2;
      note({ offset, content, room, ...(hasResized && { resizedAt: performance.now() }) });
      const gap = gapBelow(place.current);

      if (!was.isFollowing) return note({ isFollowing: offset > was.offset && gap <= NEAR_END });
      if (gap <= NEAR_END) return undefined;
      // The list moves by itself while it measures rows. A screen reader scrolls without a touch.
      const isOwnMove = isRecent(place.current.resizedAt) && !isRecent(was.touchedAt);
      return isOwnMove || offset >= was.offset ? toEnd() : note({ isFollowing: false });
    }

    const touch = () => note({ touchedAt: performance.now() });
    return {
      frame: {
        onLayout: ({ nativeEvent }) => resize({ room: nativeEvent.layout.height }),
        onTouchMove: touch,
      },
      list: {
        ref,
        onScroll,
        onScrollBeginDrag: touch,
        onContentSizeChange: (_width, content) => resize({ content }),
      },
      note,
      toEnd,
      toRow(index, viewPosition) {
        note({ isFollowing: false });
        ref.current?.scrollToIndex({ index, viewPosition, animated: false });
      },
    };
  }, [onChange]);
}
