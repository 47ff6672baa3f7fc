import { idParameter as params } from '../../rules/fields.js';
import { withNoContent } from './noContent.js';
import { created, noContent, ok } from './responses/fields.js';
import { shortList } from './shortLists.js';

/** List, add, replace and delete for a short list that leads keep. */
export function keptListRoutes(app, context, path, { record, body, list, save, remove }) {
  app.get(path, shortList(record), ({ agent }) => list(context, agent));

  app.post(path, { schema: { body, response: created(record) } }, async (request, answer) =>
    answer.code(201).send(await save(context, request.agent, request.body)),
  );

  app.put(`${path}/:id`, { schema: { params, body, response: ok(record) } }, (request) =>
    save(context, request.agent, request.body, request.params.id),
  );

  app.delete(
    `${path}/:id`,
    { schema: { params, response: noContent } },
    withNoContent((request) => remove(context, request.agent, request.params.id)),
  );
}
