import { isUnspaced, wordsOf } from '../../rules/messageSearch.js';
import { isSqlite } from './fragments.js';
import { postgresMessageIndex } from './postgres/messageIndex.js';
import { sqliteMessageIndex } from './sqlite/messageIndex.js';

// The index holds a number for each start of each word, and for each piece of up to three letters
// of text without spaces. A search is then only exact look-ups, and no word is stored a second
// time. A message with all the numbers is a candidate; the caller still checks it for the terms.
const LONGEST_START = 10;
const LONGEST_PIECE = 3;

/** A message's `place` is its second and then a serial number, so the index is in order of time. */
const PLACES_A_SECOND = 2 ** 20;

// FNV-1a, which gives the number of each start on the way to the next.
const step = (hash, text, at) => Math.imul(hash ^ text.charCodeAt(at), 0x01000193);

function hashOf(seed, text) {
  let hash = seed;
  for (let at = 0; at < text.length; at += 1) hash = step(hash, text, at);
  return hash;
}

const seedOf = (orgId) => hashOf(0x811c9dc5, orgId);
const conversationToken = (seed, id) => hashOf(seed, ` ${id}`);

function tokensOfText(seed, text) {
  const tokens = new Set();
  function addStarts(word, from, longest) {
    const end = Math.min(word.length, from + longest);
    for (let hash = seed, at = from; at < end; at += 1) tokens.add((hash = step(hash, word, at)));
  }
  for (const word of wordsOf(text)) {
    if (!isUnspaced(word)) addStarts(word, 0, LONGEST_START);
    else for (let from = 0; from < word.length; from += 1) addStarts(word, from, LONGEST_PIECE);
  }
  return [...tokens];
}

/** Pieces that cover the term with as few look-ups as can be. */
function tokensOfTerm(seed, term) {
  if (!isUnspaced(term)) return [hashOf(seed, term.slice(0, LONGEST_START))];
  const last = Math.max(0, term.length - LONGEST_PIECE);
  return Array.from({ length: Math.ceil(term.length / LONGEST_PIECE) }, (_, n) => {
    const from = Math.min(n * LONGEST_PIECE, last);
    return hashOf(seed, term.slice(from, from + LONGEST_PIECE));
  });
}

/**
 * The word index of messages. Triggers take a message out of it in the transaction that edits or
 * deletes it, and list new and edited ones in `messagesToIndex`, so that storing stays cheap.
 */
export function messageIndexOf(db) {
  const engine = isSqlite(db) ? sqliteMessageIndex : postgresMessageIndex;
  return {
    schema: engine.schema,

    /**
     * Runs a query of `messages`, and until the commit keeps others from changing them or adding to
     * the organization's index. Those that another transaction is changing are left out.
     */
    holding: (orgId, messages) => engine.holding(db, orgId, messages),

    /** `messages` are `{id, conversationId, createdAt, text}`, oldest first. */
    add(orgId, messages) {
      const seed = seedOf(orgId);
      const entries = messages.map(({ id, conversationId, createdAt, text }) => {
        const from = Math.floor(createdAt / 1000) * PLACES_A_SECOND;
        const tokens = [conversationToken(seed, conversationId), ...tokensOfText(seed, text)];
        return { id, from, to: from + PLACES_A_SECOND, tokens };
      });
      return engine.add(db, orgId, entries);
    },

    /** Up to `limit` candidates as `{id, place}`, newest first, from before a place. */
    async find(orgId, { terms, conversationId, before, limit }) {
      const seed = seedOf(orgId);
      const chat = conversationId ? conversationToken(seed, conversationId) : undefined;
      const having = (tokens) =>
        engine.find(db, {
          orgId,
          tokens: conversationId ? [chat, ...tokens] : tokens,
          chat,
          before,
          limit,
        });

      // Each token costs a walk through all who have it, and one of each term often leaves few.
      const ofEach = terms.map((term) => tokensOfTerm(seed, term));
      if (terms.length > 1 && ofEach.some((tokens) => tokens.length > 1)) {
        const few = await having(ofEach.map(([first]) => first));
        if (few.length < limit) return few;
      }
      return having(ofEach.flat());
    },
  };
}
