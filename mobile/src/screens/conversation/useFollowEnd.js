import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { noteScrolledUp } from '../../redux/seen';

const NEAR = 40;
// For this long after loading, and one timer more, the list scrolls to places that it has outgrown.
const LIST_SETTLES_MS = 100;

/**
 * Keeps a list's newest row in sight, whatever arrives and whatever room the keyboard takes, until
 * its agent scrolls up. Sending returns there.
 */
export function useFollowEnd(conversationId, messages) {
  const dispatch = useDispatch();
  const ref = useRef(null);
  const place = useRef({ isFollowing: true, isSettled: false, offset: 0, content: 0, room: 0 });

  const toEnd = useCallback(() => {
    place.current.isFollowing = true;
    ref.current?.getNativeScrollRef().scrollToEnd({ animated: false });
  }, []);

  const { queued } = messages.at(-1) ?? {};
  const sent = queued && `${queued.clientId} ${queued.problem?.code}`;
  useEffect(() => {
    if (sent) toEnd();
  }, [sent, toEnd]);

  useEffect(
    () => () => dispatch(noteScrolledUp(conversationId, false)),
    [dispatch, conversationId],
  );

  return useMemo(() => {
    const gapBelow = ({ content, offset, room }) => content - offset - room;

    function moveTo(changes) {
      const now = Object.assign(place.current, changes);
      dispatch(noteScrolledUp(conversationId, !now.isFollowing && gapBelow(now) > NEAR));
    }

    function resize(changes) {
      moveTo(changes);
      if (place.current.isFollowing) toEnd();
    }

    function settle() {
      place.current.isSettled = true;
      toEnd();
    }

    function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const was = place.current;
      const now = {
        offset: contentOffset.y,
        content: contentSize.height,
        room: layoutMeasurement.height,
      };
      // The list also moves up by itself, by as much as the rows above have shrunk.
      const isLeaving =
        was.isSettled && was.offset - now.offset > Math.max(0, was.content - now.content);
      const gap = gapBelow(now);
      moveTo({ ...now, isFollowing: isLeaving ? gap <= 1 : was.isFollowing || gap <= NEAR });
    }

    return {
      list: {
        ref,
        onScroll,
        onLoad: () => setTimeout(() => setTimeout(settle), LIST_SETTLES_MS),
        onContentSizeChange: (_width, content) => resize({ content }),
      },
      onResize: ({ nativeEvent }) => resize({ room: nativeEvent.layout.height }),
      toEnd,
    };
  }, [dispatch, conversationId, toEnd]);
}
