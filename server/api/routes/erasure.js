import * as z from 'zod';
import { idParameter as params } from '../../../rules/fields.js';
import { eraseCustomer, listErasedIds } from '../../services/erasure/eraseCustomer.js';
import { customerSchema } from '../responses/customers.js';
import { id, ok, record } from '../responses/fields.js';

export default function erasureRoutes(app, context) {
  app.post(
    '/admin/customers/:id/erase',
    { schema: { params, response: ok(customerSchema) } },
    (request) => eraseCustomer(context, request.agent, request.params),
  );

  app.get('/erasures', { schema: { response: ok(record({ ids: z.array(id) })) } }, ({ agent }) =>
    listErasedIds(context, agent),
  );
}
