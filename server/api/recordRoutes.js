import { idParameter as params } from '../../rules/fields.js';
import { getRecord, listRecords } from '../services/shared/records.js';
import { createdOnce, ok, pageOf } from './responses/fields.js';

/** List, read, create and, when `edit` is given, change the records under `/${kind}`. */
export function recordRoutes(app, context, kind, definition) {
  const { record: schema, added = schema, query, body, create, changes, edit } = definition;
  const { list = (_, agent, filters) => listRecords(context, agent, kind, filters) } = definition;

  app.get(`/${kind}`, { schema: { querystring: query, response: ok(pageOf(schema)) } }, (request) =>
    list(context, request.agent, request.query),
  );

  app.get(`/${kind}/:id`, { schema: { params, response: ok(schema) } }, (request) =>
    getRecord(context, request.agent, kind, request.params.id),
  );

  app.post(
    `/${kind}`,
    { schema: { body, response: createdOnce(added) } },
    async (request, answer) => {
      const { record, isNew } = await create(context, request.agent, request.body);
      return answer.code(isNew ? 201 : 200).send(record);
    },
  );

  if (edit) {
    app.patch(
      `/${kind}/:id`,
      { schema: { params, body: changes, response: ok(schema) } },
      (request) => edit(context, request.agent, request.params.id, request.body),
    );
  }
}
