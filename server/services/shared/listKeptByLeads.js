import { conflict, found } from '../../core/errors.js';
import { requireLead } from './permissions.js';

/**
 * The calls of a list that everyone reads and leads keep. No two entries share their `key`, and
 * `check(tx, fields)` may refuse one for reasons of its own.
 */
export function listKeptByLeads({ repository, event, key, limit, taken, tooMany, check }) {
  return {
    async list({ store }, agent) {
      return { items: await store.read(agent.orgId)[repository].list(), nextCursor: null };
    },

    /** Adds an entry, or with an `id` replaces that one. */
    save({ store }, lead, fields, id) {
      requireLead(lead);
      return store.transaction(lead.orgId, async (tx) => {
        const { [repository]: entries, events } = tx;
        const known = id && found(await entries.get(id));
        await check?.(tx, fields);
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
