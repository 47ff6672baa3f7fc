import { selectOnScreenConversationId } from './presence';
import { queuedMessageResent, selectQueue } from './sendQueue';

/** A queued reply that a colleague overtook, which waits for "Send anyway" or "Discard". */
export const isHeld = (entry) =>
  ['answered_meanwhile', 'taken_meanwhile'].includes(entry?.problem?.code);

export const selectHeldReplies = (state) => selectQueue(state).filter(isHeld);

export const selectHeldElsewhere = (state) =>
  selectHeldReplies(state).filter(
    ({ conversationId }) => conversationId !== selectOnScreenConversationId(state),
  );

/**
 * Sends a held reply, and those behind it, whatever colleagues had done by then. Each keeps its
 * `seenSeq`, so that it still answers only what its writer had read.
 */
export const sendAnyway = (held) => (dispatch, getState) => {
  const { seq } = held.problem;
  // One that an older release held has no `seq`.
  const changes = seq === undefined ? { seenSeq: null } : { confirmedSeq: seq };
  for (const { clientId, conversationId, problem } of selectQueue(getState())) {
    if (conversationId === held.conversationId && !problem)
      dispatch(queuedMessageResent({ clientId, changes }));
  }
  dispatch(queuedMessageResent({ clientId: held.clientId, changes }));
};
