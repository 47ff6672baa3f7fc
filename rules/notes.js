import * as z from 'zod';
import { id } from './fields.js';
import { fold } from './search.js';

export const NOTE_LENGTH = 4000;

export const noteText = z
  .string('text_required')
  .max(NOTE_LENGTH, 'note_too_long')
  .refine((text) => text.trim() !== '', 'text_required');

/** Why `text` cannot be a note, as an error code; null when it can. */
export function noteProblem(text) {
  const { error } = noteText.safeParse(text);
  return error ? { code: error.issues[0].message } : null;
}

/** What a message from an agent carries for the team's sake. */
export const teamworkFields = {
  kind: z.enum(['message', 'note']).nullable().optional(),
  seenSeq: z.int().min(0).nullable().optional(),
  // After "Send anyway": what colleagues did up to here holds the reply no longer.
  confirmedSeq: z.int().min(0).nullable().optional(),
  mentions: z.array(id).max(50).nullable().optional(),
};

const WORD_PART = /[\p{L}\p{M}\p{N}]/u;
const MENTION_BEGUN = /(^|\s)@([^@\n]{0,80})$/;

/** The ids of the agents named after an `@`. "@Mai Anh" is Mai Anh if there is one, not Mai. */
export function mentionedIn(text, agents) {
  const parts = fold(text).split('@');
  const ids = parts.slice(1).flatMap((part, at) => {
    if (WORD_PART.test(parts[at].slice(-1))) return [];
    const named = agents
      .map(({ id: agentId, displayName }) => ({ agentId, name: fold(displayName) }))
      .filter(({ name }) => part.startsWith(name) && !WORD_PART.test(part.charAt(name.length)));
    const longest = Math.max(...named.map(({ name }) => name.length));
    return named.filter(({ name }) => name.length === longest).map(({ agentId }) => agentId);
  });
  return [...new Set(ids)];
}

/** The agents who fit the unfinished mention at the end of a draft. */
export function agentsToMention(draft, agents) {
  const typed = MENTION_BEGUN.exec(draft)?.[2];
  const isFinished = agents.some(({ displayName }) => typed === `${displayName} `);
  if (typed === undefined || isFinished) return [];
  return agents.filter(({ displayName }) => ` ${fold(displayName)}`.includes(` ${fold(typed)}`));
}

export const finishMention = (draft, { displayName }) =>
  draft.replace(MENTION_BEGUN, (_, space) => `${space}@${displayName} `);
