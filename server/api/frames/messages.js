import { id } from '../../../rules/fields.js';
import { outgoingMessage } from '../../../rules/requests/messages.js';
import { conflict } from '../../core/errors.js';
import { reply } from '../../services/outbound/reply.js';

/**
 * A 1.0.0 app, which sends no `confirmedSeq`, offers "Send anyway" only for `answered_meanwhile`.
 * Under the newer code its reply, and those behind it, would fail at every Retry.
 */
function asSenderKnowsIt(error, { confirmedSeq }) {
  if (error.code !== 'taken_meanwhile' || confirmedSeq !== undefined) return error;
  const { assigneeId, seq } = error.details;
  return conflict('answered_meanwhile', { sentBy: assigneeId, seq });
}

export default function messageFrames(context) {
  return {
    handlers: {
      'message.send': {
        schema: outgoingMessage.extend({ conversationId: id }),
        async handle(client, { conversationId, ...input }) {
          const { message } = await reply(context, client.agent, conversationId, input).catch(
            (error) => Promise.reject(asSenderKnowsIt(error, input)),
          );
          client.send('message.ack', {
            clientId: message.clientId,
            id: message.id,
            state: message.state,
            message,
          });
        },
      },
    },
  };
}
