import { idParameter as params } from '../../../rules/fields.js';
import { savedReplyFields } from '../../../rules/requests/savedReplies.js';
import {
  countSavedReplyUse,
  deleteSavedReply,
  savedReplyList,
} from '../../services/savedReplies/savedReplies.js';
import { keptListRoutes } from '../keptListRoutes.js';
import { withNoContent } from '../noContent.js';
import { noContent } from '../responses/fields.js';
import { savedReplySchema } from '../responses/savedReplies.js';

export default function savedReplyRoutes(app, context) {
  keptListRoutes(app, context, '/saved-replies', {
    ...savedReplyList,
    body: savedReplyFields,
    record: savedReplySchema,
    remove: deleteSavedReply,
  });

  app.post(
    '/saved-replies/:id/uses',
    { schema: { params, response: noContent } },
    withNoContent((request) => countSavedReplyUse(context, request.agent, request.params.id)),
  );
}
