import { textProblem } from '../../rules/messages.js';
import { invalid } from '../core/errors.js';

/** The stored fields of what an agent wants to send, once it fits the conversation's channel. */
export async function composeOutgoing(_change, conversation, { text }) {
  const problem = textProblem(text, conversation.channel);
  if (problem) throw invalid(problem.code, problem);
  return { text };
}
