import { idParameter as params } from '../../../rules/fields.js';
import {
  discardMessage,
  listOutages,
  retryAfterOutage,
  retryMessage,
} from '../../services/outbound/failedReplies.js';
import { takeControlAndRetry } from '../../services/outbound/takeControl.js';
import { withNoContent } from '../noContent.js';
import { noContent, ok, pageOf } from '../responses/fields.js';
import { messageSchema, outageSchema, retriedSchema } from '../responses/messages.js';

export default function failedReplyRoutes(app, context) {
  app.post('/messages/:id/retry', { schema: { params, response: ok(messageSchema) } }, (request) =>
    retryMessage(context, request.agent, request.params.id),
  );

  app.post(
    '/messages/:id/take-control',
    { schema: { params, response: ok(messageSchema) } },
    (request) => takeControlAndRetry(context, request.agent, request.params.id),
  );

  app.delete(
    '/messages/:id',
    { schema: { params, response: noContent } },
    withNoContent((request) => discardMessage(context, request.agent, request.params.id)),
  );

  app.get('/outages', { schema: { response: ok(pageOf(outageSchema)) } }, ({ agent }) =>
    listOutages(context, agent),
  );

  app.post('/channels/:id/retry', { schema: { params, response: ok(retriedSchema) } }, (request) =>
    retryAfterOutage(context, request.agent, request.params.id),
  );
}
