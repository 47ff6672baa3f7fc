import { noteText } from '../../../rules/notes.js';
import { found, invalid, parse } from '../../core/errors.js';
import { appendMessage } from './timeline.js';

/** Stores a note for the team. It gets no delivery, so nothing can relay it. */
export async function appendNote(tx, conversation, agent, input) {
  if (input.mediaId || input.template || input.askPhone) throw invalid('note_text_only');
  const mentions = [...new Set(input.mentions)];
  for (const agentId of mentions) found(await tx.agents.get(agentId));

  return appendMessage(tx, conversation, {
    kind: 'note',
    direction: 'out',
    state: 'sent',
    text: parse(noteText, input.text),
    mentions: JSON.stringify(mentions),
    sentBy: agent.id,
    clientId: input.clientId ?? null,
  });
}
