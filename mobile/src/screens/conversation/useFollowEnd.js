import { useEffect, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { noteScrolledUp } from '../../redux/seen';

const NEAR = 40;

const isRecent = (time) => performance.now() - time < 1000;
const gapBelow = ({ content, offset, room }) => content - offset - room;

/**
 * Keeps a list's newest row in sight, whatever arrives and whatever room the keyboard takes, until
 * its agent scrolls up or follows a quote. Sending returns there. Gives the props of the `list` and
 * of the `frame` around it.
 */
export function useFollowEnd(conversationId, messages) {
  const dispatch = useDispatch();
  const ref = useRef(null);
  const place = useRef({ isFollowing: true, offset: 0, content: 0, room: 0 });

  const following = useMemo(() => {
    function note(changes) {
      const { isFollowing } = Object.assign(place.current, changes);
      dispatch(noteScrolledUp(conversationId, !isFollowing));
    }

    function toEnd() {
      note({ isFollowing: true });
      ref.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }

    function toMessage(id) {
      const index = ref.current.props.data.findIndex(({ message }) => message.id === id);
      if (ref.current.getLayout(index).y >= place.current.offset) return;
      note({ isFollowing: false });
      ref.current.scrollToIndex({ index, animated: true });
    }

    function resize(changes) {
      note({ ...changes, resizedAt: performance.now() });
      if (place.current.isFollowing) toEnd();
    }

    function onLayout({ nativeEvent: { layout } }) {
      resize({ room: layout.height });
      if (gapBelow(place.current) <= 1) note({ isFollowing: true });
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

      if (!was.isFollowing) return note({ isFollowing: offset > was.offset && gap <= NEAR });
      if (gap <= 1) return undefined;
      // The list moves by itself while it measures rows. A screen reader scrolls without a touch.
      const isOwnMove = isRecent(place.current.resizedAt) && !isRecent(was.touchedAt);
      return isOwnMove || offset >= was.offset ? toEnd() : note({ isFollowing: false });
    }

    const touch = () => note({ touchedAt: performance.now() });
    const onContentSizeChange = (_width, content) => resize({ content });
    return {
      frame: {
        onLayout,
        onWheel: touch,
        onTouchMove: touch,
        onPointerDown: touch,
        onKeyDown: touch,
      },
      list: { ref, onScroll, onScrollBeginDrag: touch, onContentSizeChange },
      toEnd,
      toMessage,
    };
  }, [dispatch, conversationId]);

  const { queued } = messages.at(-1) ?? {};
  const sent = queued && `${queued.clientId} ${queued.problem?.code}`;
  useEffect(() => {
    if (sent) following.toEnd();
  }, [sent, following]);

  useEffect(
    () => () => dispatch(noteScrolledUp(conversationId, false)),
    [dispatch, conversationId],
  );

  return following;
}
