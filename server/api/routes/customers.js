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
} from '../../services/contacts.js';
import { recordRoutes } from '../recordRoutes.js';
import { shortList } from '../shortLists.js';

export default function customerRoutes(app, context) {
  recordRoutes(app, context, 'customers', {
    query: customersQuery,
    body: newCustomer,
    create: addCustomer,
    changes: customerChanges,
    edit: editCustomer,
  });

  app.get('/customers/count', ({ agent }) => countCustomers(context, agent));

  app.get('/customers/:id/conversations', shortList({ params }), (request) =>
    conversationsOfCustomer(context, request.agent, request.params.id),
  );

  app.post('/customers/:id/merge', { schema: { params, body: mergeTarget } }, (request) =>
    mergeCustomers(context, request.agent, request.params.id, request.body.intoId),
  );

  app.delete('/customers/:id', { schema: { params } }, async (request, answer) => {
    await deleteCustomer(context, request.agent, request.params.id);
    return answer.code(204).send();
  });
}
