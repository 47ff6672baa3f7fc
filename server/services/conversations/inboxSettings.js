import { isDeepStrictEqual } from 'node:util';
import { found } from '../../core/errors.js';
import { requireLead } from '../shared/permissions.js';

const AWAY_SETTINGS = ['openingHours', 'holidays', 'awayReply'];

export const getInboxSettings = ({ store }, agent) => store.read(agent.orgId).inboxSettings.get();

export function setInboxSettings({ store }, lead, changes) {
  requireLead(lead);
  return store.transaction(lead.orgId, async (tx) => {
    for (const agentId of changes.roundRobinExcludedIds ?? []) found(await tx.agents.get(agentId));
    const before = await tx.inboxSettings.get();
    const settings = { ...before, ...changes };
    await tx.inboxSettings.set(settings);
    if (AWAY_SETTINGS.some((name) => !isDeepStrictEqual(before[name], settings[name]))) {
      await tx.organization.update({ awayReplyFrom: tx.now });
    }
    await tx.audit.add('inbox.settings_changed', lead.id, changes);
    tx.events.add('inboxSettings.updated', settings);
    return settings;
  });
}

/** Each organization that has settings to carry out, as its `id` and `timezone` with the settings. */
export const shopsWithRules = ({ store }) => store.installation().inboxRules.organizations();
