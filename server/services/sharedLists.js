import { MOST_LABELS } from '../../rules/labels.js';
import { MOST_SAVED_REPLIES } from '../../rules/savedReplies.js';
import { conflict, found } from '../core/errors.js';
import { checkLead } from './assigning.js';

/** The calls of a list that everyone reads and leads keep. No two entries share their `key`. */
function listKeptByLeads({ repository, event, key, limit, taken, tooMany }) {
  return {
    async list({ store }, agent) {
      return { items: await store.read(agent.orgId)[repository].list(), nextCursor: null };
    },

    /** Adds an entry, or with an `id` replaces that one. */
    save({ store }, lead, fields, id) {
      checkLead(lead);
      return store.change(lead.orgId, async ({ [repository]: entries, events }) => {
        const known = id && found(await entries.get(id));
        const others = (await entries.list()).filter((entry) => entry.id !== id);
        if (others.some((entry) => entry[key].toLowerCase() === fields[key].toLowerCase())) {
          throw conflict(taken, { field: key });
        }
        if (others.length >= limit) throw conflict(tooMany, { limit });

        const saved = await (known ? entries.update(known, fields) : entries.add(fields));
        events.add(`${event}.updated`, saved);
        return saved;
      });
    },
  };
}

export const labelList = listKeptByLeads({
  repository: 'labels',
  event: 'label',
  key: 'name',
  limit: MOST_LABELS,
  taken: 'label_name_taken',
  tooMany: 'too_many_labels',
});

export const savedReplyList = listKeptByLeads({
  repository: 'savedReplies',
  event: 'savedReply',
  key: 'shortcut',
  limit: MOST_SAVED_REPLIES,
  taken: 'shortcut_taken',
  tooMany: 'too_many_saved_replies',
});

export function deleteSavedReply({ store }, lead, id) {
  checkLead(lead);
  return store.change(lead.orgId, async ({ savedReplies, events }) => {
    found(await savedReplies.get(id));
    await savedReplies.remove(id);
    events.add('savedReply.deleted', { id });
  });
}
