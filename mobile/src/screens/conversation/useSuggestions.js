import { useState } from 'react';
import { useSelector } from 'react-redux';
import { agentsToMention, finishMention } from '../../../../rules/notes.js';
import { fillSavedReply, savedRepliesFor, shortcutBegun } from '../../../../rules/savedReplies.js';
import { fold } from '../../../../rules/search.js';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import {
  selectSavedRepliesQuery,
  useCountSavedReplyUseMutation,
} from '../../redux/endpoints/savedReplies';
import { selectMe } from '../../redux/session';

const MAX = 20;

/** The colleagues for a mention that `written` ends in, each with the `text` that it leads to. */
function useMentions(written, rest) {
  const me = useSelector(selectMe);
  const colleagues = useActiveAgents().filter(({ id }) => id !== me?.id);
  return agentsToMention(written, colleagues).map((agent) => ({
    id: agent.id,
    agent,
    label: agent.displayName,
    text: finishMention(written, agent) + rest,
  }));
}

/** A shortcut is replaced where it stands; without one, the reply goes in at the caret. */
function offerOf(reply, customer, written, rest) {
  const words = fillSavedReply(reply, customer);
  const before = written.slice(0, written.length - (shortcutBegun(written)?.length ?? 0));
  const gap = words && /\S$/.test(before) ? ' ' : '';
  return {
    id: reply.id,
    label: `/${reply.shortcut}`,
    words,
    // A list that an older release stored has no files.
    files: reply.attachments ?? [],
    text: before + gap + words + rest,
  };
}

/**
 * What a box offers to fill in at its caret: saved replies after `/` or when they are browsed, and
 * in a note colleagues after `@`. `list` is for `Suggestions`.
 */
export function useSuggestions({ kind, text }, customer, { onText, onFiles }) {
  const { data: replies = [] } = useSelector(selectSavedRepliesQuery);
  const [countUse] = useCountSavedReplyUseMutation();
  const [caret, setCaret] = useState(Infinity);
  const [written, rest] = [text.slice(0, caret), text.slice(caret)];
  const mentions = useMentions(written, rest);
  // A place in the list, or null once dismissed. It and browsing last until the text changes.
  const [moved, setMoved] = useState({});
  if (moved.text !== undefined && moved.text !== text) setMoved({});
  const { at = 0 } = moved;
  const isBrowsing = Boolean(moved.isBrowsing) && kind !== 'note';

  const fitting = isBrowsing ? replies : savedRepliesFor(written, replies).slice(0, MAX);
  const found =
    kind === 'note'
      ? mentions.slice(0, MAX)
      : fitting.map((reply) => offerOf(reply, customer, written, rest));
  const items = at === null ? [] : found;

  function onPick(item) {
    setMoved({});
    setCaret(Infinity);
    onText(item.text);
    if (item.agent) return;
    onFiles(item.files);
    countUse(item.id);
  }

  /** Tells whether the key was the list's. */
  function onKey(key) {
    if (items.length === 0) return false;
    const step = { ArrowDown: 1, ArrowUp: items.length - 1 }[key];
    if (step !== undefined) setMoved({ ...moved, text, at: (at + step) % items.length });
    else if (key === 'Escape') setMoved({ text, at: null });
    else if (key === 'Enter' || key === 'Tab') onPick(items[at] ?? items[0]);
    else return false;
    return true;
  }

  /** Fills in a shortcut that is the whole draft or is typed in full, which "50k /h" is not. */
  function finishShortcut() {
    const begun = kind !== 'note' && !isBrowsing && shortcutBegun(written);
    const typedInFull = begun && items.find(({ label }) => fold(label) === fold(begun));
    const item = begun === text ? items[at] : typedInFull;
    if (item) onPick(item);
    return Boolean(item);
  }

  return {
    list: { items, at, onPick, isBrowsing },
    isBrowsing,
    browse: () => setMoved(isBrowsing ? {} : { text, isBrowsing: true }),
    onKey,
    finishShortcut,
    onSelectionChange: ({ nativeEvent }) => setCaret(nativeEvent.selection.end),
  };
}
