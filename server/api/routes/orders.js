import { orderSettings } from '../../../rules/confirmation.js';
import { idParameter as params, pageQuery } from '../../../rules/fields.js';
import {
  boardQuery,
  dispatchMarks,
  newOrder,
  orderCorrection,
  orderFilters,
  ordersQuery,
  soldItemsQuery,
} from '../../../rules/orders.js';
import { translatedExportOptions } from '../../../rules/spreadsheets.js';
import { getBoard } from '../../services/orders/board.js';
import {
  lastRecipient,
  listBatch,
  listOrders,
  listSoldItems,
  sumOrders,
} from '../../services/orders/orderLists.js';
import {
  cancelOrder,
  correctOrder,
  markDispatched,
  recordOrder,
} from '../../services/orders/orders.js';
import { getOrderSettings, saveOrderSettings } from '../../services/orders/settings.js';
import { listRecords } from '../../services/shared/records.js';
import { exportOrders } from '../../services/spreadsheets/exportOrders.js';
import { recordRoutes } from '../recordRoutes.js';
import { notJson, ok, pageOf } from '../responses/fields.js';
import {
  boardRowSchema,
  lastRecipientSchema,
  orderSchema,
  orderSettingsSchema,
  orderSumsSchema,
  pointEntrySchema,
  soldItemSchema,
} from '../responses/orders.js';
import { sendFile } from '../sendFile.js';

const exportQuery = orderFilters.extend(translatedExportOptions.shape);

export default function orderRoutes(app, context) {
  recordRoutes(app, context, 'orders', {
    record: orderSchema,
    query: ordersQuery,
    body: newOrder,
    list: listOrders,
    create: recordOrder,
    changes: orderCorrection,
    edit: correctOrder,
  });

  const read = (path, querystring, answer, service) =>
    app.get(path, { schema: { querystring, response: ok(answer) } }, ({ agent, query }) =>
      service(context, agent, query),
    );

  read('/orders/sums', orderFilters, orderSumsSchema, sumOrders);
  read('/orders/batch', orderFilters, pageOf(orderSchema), listBatch);
  read('/orders/items', soldItemsQuery, pageOf(soldItemSchema), listSoldItems);

  app.get(
    '/orders/export',
    { schema: { querystring: exportQuery, response: notJson } },
    async ({ agent, query }, reply) => sendFile(reply, await exportOrders(context, agent, query)),
  );

  app.post(
    '/orders/dispatch',
    { schema: { body: dispatchMarks, response: ok(pageOf(orderSchema)) } },
    ({ agent, body }) => markDispatched(context, agent, body),
  );

  app.get(
    '/customers/:id/last-recipient',
    { schema: { params, response: ok(lastRecipientSchema) } },
    (request) => lastRecipient(context, request.agent, request.params.id),
  );

  app.get('/order-settings', { schema: { response: ok(orderSettingsSchema) } }, ({ agent }) =>
    getOrderSettings(context, agent),
  );

  app.put(
    '/order-settings',
    { schema: { body: orderSettings, response: ok(orderSettingsSchema) } },
    ({ agent, body }) => saveOrderSettings(context, agent, body),
  );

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
