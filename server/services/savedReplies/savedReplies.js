import { listKeptByLeads } from '../shared/listKeptByLeads.js';
import { MAX_SAVED_REPLIES } from '../../../rules/savedReplies.js';
import { found } from '../../core/errors.js';
import { requireLead } from '../shared/permissions.js';

export const savedReplyList = listKeptByLeads({
  repository: 'savedReplies',
  event: 'savedReply',
  key: 'shortcut',
  limit: MAX_SAVED_REPLIES,
  taken: 'shortcut_taken',
  tooMany: 'too_many_saved_replies',
});

export function deleteSavedReply({ store }, lead, id) {
  requireLead(lead);
  return store.transaction(lead.orgId, async ({ savedReplies, events }) => {
    found(await savedReplies.get(id));
    await savedReplies.remove(id);
    events.add('savedReply.deleted', { id });
  });
}
