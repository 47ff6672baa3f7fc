import { selectOnScreenConversationId } from './presence';
import { selectSeenSeq } from './seen';
import { queuedMessageResent, selectQueue } from './sendQueue';

/** A queued reply that a colleague overtook, which waits for "Send anyway" or "Discard". */
export const isHeld = (entry) => entry?.problem?.code === 'answered_meanwhile';

export const selectHeldReplies = (state) => selectQueue(state).filter(isHeld);

export const selectHeldElsewhere = (state) =>
  selectHeldReplies(state).filter(
    ({ conversationId }) => conversationId !== selectOnScreenConversationId(state),
  );

/** Sends a held reply. Those queued behind it are not held again for the same answer. */
export const sendAnyway = (held) => (dispatch, getState) => {
  const seenSeq = selectSeenSeq(getState(), held.conversationId);
  for (const { clientId, conversationId, problem } of selectQueue(getState())) {
    if (conversationId === held.conversationId && !problem) {
      dispatch(queuedMessageResent({ clientId, changes: { seenSeq } }));
    }
  }
  dispatch(queuedMessageResent({ clientId: held.clientId, changes: { seenSeq: null } }));
};
