import { idParameter as params } from '../../rules/fields.js';
import { getRecord, listRecords } from '../services/records.js';

/** List, read, create and, when `edit` is given, change the records under `/${kind}`. */
export function recordRoutes(app, context, kind, { query, body, create, changes, edit }) {
  app.get(`/${kind}`, { schema: { querystring: query } }, (request) =>
    listRecords(context, request.agent, kind, request.query),
  );

  app.get(`/${kind}/:id`, { schema: { params } }, (request) =>
    getRecord(context, request.agent, kind, request.params.id),
  );

  app.post(`/${kind}`, { schema: { body } }, async (request, answer) => {
    const { record, isNew } = await create(context, request.agent, request.body);
    return answer.code(isNew ? 201 : 200).send(record);
  });

  if (edit) {
    app.patch(`/${kind}/:id`, { schema: { params, body: changes } }, (request) =>
      edit(context, request.agent, request.params.id, request.body),
    );
  }
}
