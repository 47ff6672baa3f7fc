import { idParameter as params, pageQuery } from '../../../rules/fields.js';
import { boardQuery, newOrder, ordersQuery } from '../../../rules/orders.js';
import { getBoard } from '../../services/orders/board.js';
import { cancelOrder, recordOrder } from '../../services/orders/orders.js';
import { listRecords } from '../../services/shared/records.js';
import { recordRoutes } from '../recordRoutes.js';
import { ok, pageOf } from '../responses/fields.js';
import { boardRowSchema, orderSchema, pointEntrySchema } from '../responses/orders.js';

export default function orderRoutes(app, context) {
  recordRoutes(app, context, 'orders', {
    record: orderSchema,
    query: ordersQuery,
    body: newOrder,
    create: recordOrder,
  });

  app.post('/orders/:id/cancel', { schema: { params, response: ok(orderSchema) } }, (request) =>
    cancelOrder(context, request.agent, request.params.id),
  );

  app.get(
    '/board',
    { schema: { querystring: boardQuery, response: ok(pageOf(boardRowSchema)) } },
    ({ agent, query }) => getBoard(context, agent, query.period),
  );

  app.get(
    '/point-entries',
    { schema: { querystring: pageQuery, response: ok(pageOf(pointEntrySchema)) } },
    ({ agent, query }) => listRecords(context, agent, 'points', query),
  );
}
