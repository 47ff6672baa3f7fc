import { id } from '../../../rules/fields.js';
import { outgoingMessage } from '../../../rules/messages.js';
import { reply } from '../../services/outbound/reply.js';

export default function messageFrames(context) {
  return {
    handlers: {
      'message.send': {
        schema: outgoingMessage.extend({ conversationId: id }),
        async handle(client, { conversationId, ...input }) {
          const { message } = await reply(context, client.agent, conversationId, input);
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
