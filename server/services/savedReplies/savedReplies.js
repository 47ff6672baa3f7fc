import { MAX_SAVED_REPLIES } from '../../../rules/savedReplies.js';
import { found } from '../../core/errors.js';
import { uploadedFile } from '../media/files.js';
import { listKeptByLeads } from '../shared/listKeptByLeads.js';
import { requireLead } from '../shared/permissions.js';

export const savedReplyList = {
  ...listKeptByLeads({
    repository: 'savedReplies',
    event: 'savedReply',
    key: 'shortcut',
    limit: MAX_SAVED_REPLIES,
    taken: 'shortcut_taken',
    tooMany: 'too_many_saved_replies',
    async check(tx, { mediaIds }) {
      for (const id of mediaIds ?? []) await uploadedFile(tx, id);
    },
  }),

  /** The agent's own most used come first. */
  async list({ store }, agent) {
    const { savedReplies } = store.read(agent.orgId);
    const uses = await savedReplies.usesOf(agent.id);
    const usesOf = ({ id }) => uses.get(id) ?? 0;
    const items = (await savedReplies.list()).sort((a, b) => usesOf(b) - usesOf(a));
    return { items, nextCursor: null };
  },
};

export function deleteSavedReply({ store }, lead, id) {
  requireLead(lead);
  return store.transaction(lead.orgId, async ({ savedReplies, events }) => {
    await savedReplies.remove(found(await savedReplies.get(id)));
    events.add('savedReply.deleted', { id });
  });
}

export function countSavedReplyUse({ store }, agent, id) {
  return store.transaction(agent.orgId, async ({ savedReplies }) => {
    found(await savedReplies.get(id));
    await savedReplies.countUse(agent.id, id);
  });
}
