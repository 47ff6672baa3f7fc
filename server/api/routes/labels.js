import * as z from 'zod';
import { idParameter } from '../../../rules/fields.js';
import { labelFields } from '../../../rules/labels.js';
import { deleteLabel, setLabel, labelList } from '../../services/labels/labels.js';
import { keptListRoutes } from '../keptListRoutes.js';
import { conversationSchema } from '../responses/conversations.js';
import { ok } from '../responses/fields.js';
import { labelSchema } from '../responses/labels.js';

export default function labelRoutes(app, context) {
  keptListRoutes(app, context, '/labels', {
    ...labelList,
    body: labelFields,
    record: labelSchema,
    remove: deleteLabel,
  });

  const onChat = '/conversations/:id/labels/:labelId';
  const options = {
    schema: {
      params: idParameter.extend({ labelId: z.string() }),
      response: ok(conversationSchema),
    },
  };
  app.put(onChat, options, (request) => setLabel(context, request.agent, request.params, true));
  app.delete(onChat, options, (request) => setLabel(context, request.agent, request.params, false));
}
