import { listForYou, markAllSeen } from '../../services/conversations/forYou.js';
import { withNoContent } from '../noContent.js';
import { noContent, ok } from '../responses/fields.js';
import { forYouSchema } from '../responses/forYou.js';

export default function forYouRoutes(app, context) {
  app.get('/for-you', { schema: { response: ok(forYouSchema) } }, ({ agent }) =>
    listForYou(context, agent),
  );

  app.post(
    '/for-you/seen',
    { schema: { response: noContent } },
    withNoContent(({ agent }) => markAllSeen(context, agent)),
  );
}
