import * as z from 'zod';
import { idParameter as params } from '../../../rules/fields.js';
import { labelFields } from '../../../rules/labels.js';
import { savedReplyFields } from '../../../rules/savedReplies.js';
import { deleteLabel, setLabel } from '../../services/labelling.js';
import { deleteSavedReply, labelList, savedReplyList } from '../../services/sharedLists.js';
import { shortList } from '../shortLists.js';

export default function sharedListRoutes(app, context) {
  function serveList(path, body, { list, save }, remove) {
    app.get(path, shortList(), ({ agent }) => list(context, agent));

    app.post(path, { schema: { body } }, async (request, answer) =>
      answer.code(201).send(await save(context, request.agent, request.body)),
    );

    app.put(`${path}/:id`, { schema: { params, body } }, (request) =>
      save(context, request.agent, request.body, request.params.id),
    );

    app.delete(`${path}/:id`, { schema: { params } }, async (request, answer) => {
      await remove(context, request.agent, request.params.id);
      return answer.code(204).send();
    });
  }

  serveList('/labels', labelFields, labelList, deleteLabel);
  serveList('/saved-replies', savedReplyFields, savedReplyList, deleteSavedReply);

  const onChat = '/conversations/:id/labels/:labelId';
  const options = { schema: { params: params.extend({ labelId: z.string() }) } };
  app.put(onChat, options, (request) => setLabel(context, request.agent, request.params, true));
  app.delete(onChat, options, (request) => setLabel(context, request.agent, request.params, false));
}
