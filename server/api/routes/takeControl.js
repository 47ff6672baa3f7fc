import { idParameter as params } from '../../../rules/fields.js';
import { takeControlAndRetry } from '../../services/outbound/takeControl.js';
import { ok } from '../responses/fields.js';
import { messageSchema } from '../responses/messages.js';

export default function takeControlRoutes(app, context) {
  app.post(
    '/messages/:id/take-control',
    { schema: { params, response: ok(messageSchema) } },
    (request) => takeControlAndRetry(context, request.agent, request.params.id),
  );
}
