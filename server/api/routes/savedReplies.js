import { savedReplyFields } from '../../../rules/savedReplies.js';
import { deleteSavedReply, savedReplyList } from '../../services/savedReplies/savedReplies.js';
import { keptListRoutes } from '../keptListRoutes.js';
import { savedReplySchema } from '../responses/savedReplies.js';

export default function savedReplyRoutes(app, context) {
  keptListRoutes(app, context, '/saved-replies', {
    ...savedReplyList,
    body: savedReplyFields,
    record: savedReplySchema,
    remove: deleteSavedReply,
  });
}
