import { idParameter as params, pageQuery } from '../../../rules/fields.js';
import { boardQuery, newOrder, ordersQuery } from '../../../rules/orders.js';
import { getBoard } from '../../services/board.js';
import { cancelOrder, recordOrder } from '../../services/ordering.js';
import { listRecords } from '../../services/records.js';
import { recordRoutes } from '../recordRoutes.js';

export default function orderRoutes(app, context) {
  recordRoutes(app, context, 'orders', { query: ordersQuery, body: newOrder, create: recordOrder });

  app.post('/orders/:id/cancel', { schema: { params } }, (request) =>
    cancelOrder(context, request.agent, request.params.id),
  );

  app.get('/board', { schema: { querystring: boardQuery } }, ({ agent, query }) =>
    getBoard(context, agent, query.period),
  );

  app.get('/point-entries', { schema: { querystring: pageQuery } }, ({ agent, query }) =>
    listRecords(context, agent, 'points', query),
  );
}
