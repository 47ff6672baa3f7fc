import { useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { draftChanged, selectDraft } from '../../redux/drafts';
import { useTyping } from './usePresence';

// A note has a draft of its own, so that its words can never turn up in the reply box.
const keyOf = (conversationId, kind) =>
  kind === 'note' ? `${conversationId}.note` : conversationId;

export const selectDraftText = (state, conversationId) =>
  ['message', 'note']
    .map((kind) => selectDraft(state, keyOf(conversationId, kind)).trim())
    .find(Boolean);

/** What is being written in a chat: its `kind`, `message` or `note`, and that kind's `text`. */
export function useDraft(conversationId) {
  const dispatch = useDispatch();
  const store = useStore();
  const reportTyping = useTyping();
  const firstKind = useMemo(
    () => (selectDraft(store.getState(), keyOf(conversationId, 'note')) ? 'note' : 'message'),
    [store, conversationId],
  );
  const [kind = firstKind, setKind] = useState();
  const key = keyOf(conversationId, kind);
  const text = useSelector((state) => selectDraft(state, key));

  function setText(next) {
    dispatch(draftChanged({ conversationId: key, text: next }));
    reportTyping(kind === 'message' && next !== '');
  }

  return { kind, setKind, text, setText };
}
