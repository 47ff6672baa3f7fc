import { useState } from 'react';
import { useSelector } from 'react-redux';
import { agentsToMention, finishMention } from '../../../../rules/notes.js';
import { fillSavedReply, savedRepliesFor } from '../../../../rules/savedReplies.js';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { selectSavedRepliesQuery } from '../../redux/endpoints/savedReplies';
import { selectMe } from '../../redux/session';

const MAX = 20;

/** Saved replies after `/`, or in a note colleagues after `@`. Each has the `text` it leads to. */
export function useSuggestions({ kind, text, setText }, customer) {
  const me = useSelector(selectMe);
  const colleagues = useActiveAgents().filter(({ id }) => id !== me?.id);
  const { data: replies = [] } = useSelector(selectSavedRepliesQuery);
  // A place in the list, or null once dismissed, which lasts until the text changes.
  const [moved, setMoved] = useState({ text: null, at: 0 });
  const at = moved.text === text ? moved.at : 0;

  const found =
    kind === 'note'
      ? agentsToMention(text, colleagues).map((agent) => ({
          id: agent.id,
          agent,
          label: agent.displayName,
          text: finishMention(text, agent),
        }))
      : savedRepliesFor(text, replies).map((reply) => ({
          id: reply.id,
          label: `/${reply.shortcut}`,
          text: fillSavedReply(reply, customer),
        }));
  const items = at === null ? [] : found.slice(0, MAX);

  /** Tells whether the key was the list's. */
  function onKey(key) {
    if (items.length === 0) return false;
    const step = { ArrowDown: 1, ArrowUp: items.length - 1 }[key];
    if (step !== undefined) setMoved({ text, at: (at + step) % items.length });
    else if (key === 'Escape') setMoved({ text, at: null });
    else if (key === 'Enter' || key === 'Tab') setText((items[at] ?? items[0]).text);
    else return false;
    return true;
  }

  return { items, at, onKey };
}
