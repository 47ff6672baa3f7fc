const RUN_GAP_MS = 3 * 60_000;

const STAGES = ['failed', 'sending', 'sent', 'delivered', 'read'];

/** How far an outgoing message has got, as one of `STAGES`; null for an incoming one. */
export function stageOf({ direction, state, deliveredAt, readAt }) {
  if (direction === 'in') return null;
  if (state !== 'sent') return state;
  if (readAt) return 'read';
  return deliveredAt ? 'delivered' : 'sent';
}

const canJoin = (message) => message?.kind === 'message' && message.state !== 'failed';

const isAutomatic = ({ senderType }) => senderType === 'automatic';

/** Whether `later` follows `earlier` quickly and from the same person. */
export function isSameRun(earlier, later) {
  if (!canJoin(earlier) || !canJoin(later)) return false;
  const [from, to] = [new Date(earlier.createdAt), new Date(later.createdAt)];
  return (
    earlier.direction === later.direction &&
    earlier.sentBy === later.sentBy &&
    isAutomatic(earlier) === isAutomatic(later) &&
    Math.abs(to - from) < RUN_GAP_MS &&
    from.getDate() === to.getDate()
  );
}

/** Within a run, the next message's mark speaks for this one too, unless it would claim too much. */
export function needsOwnMark(message, next) {
  const stage = stageOf(message);
  return stage === 'sending' || STAGES.indexOf(stage) < STAGES.indexOf(stageOf(next));
}
