import {
  customerChanges,
  customersQuery,
  mergeTarget,
  newCustomer,
} from '../../../rules/customers.js';
import { idParameter as params } from '../../../rules/fields.js';
import {
  addCustomer,
  conversationsOfCustomer,
  countCustomers,
  deleteCustomer,
  editCustomer,
  mergeCustomers,
} from '../../services/customers/customers.js';
import { withNoContent } from '../noContent.js';
import { recordRoutes } from '../recordRoutes.js';
import { shortList } from '../shortLists.js';
import { conversationSchema } from '../responses/conversations.js';
import {
  addedCustomerSchema,
  customerCountSchema,
  customerSchema,
} from '../responses/customers.js';
import { noContent, ok } from '../responses/fields.js';

export default function customerRoutes(app, context) {
  recordRoutes(app, context, 'customers', {
    record: customerSchema,
    added: addedCustomerSchema,
    query: customersQuery,
    body: newCustomer,
    create: addCustomer,
    changes: customerChanges,
    edit: editCustomer,
  });

  app.get('/customers/count', { schema: { response: ok(customerCountSchema) } }, ({ agent }) =>
    countCustomers(context, agent),
  );

  app.get('/customers/:id/conversations', shortList(conversationSchema, { params }), (request) =>
    conversationsOfCustomer(context, request.agent, request.params.id),
  );

  app.post(
    '/customers/:id/merge',
    { schema: { params, body: mergeTarget, response: ok(customerSchema) } },
    (request) => mergeCustomers(context, request.agent, request.params.id, request.body.intoId),
  );

  app.delete(
    '/customers/:id',
    { schema: { params, response: noContent } },
    withNoContent((request) => deleteCustomer(context, request.agent, request.params.id)),
  );
}
