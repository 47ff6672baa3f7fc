import { requireLead } from '../shared/permissions.js';

export const getInboxSettings = ({ store }, agent) => store.read(agent.orgId).inboxSettings.get();

export function setInboxSettings({ store }, lead, settings) {
  requireLead(lead);
  return store.transaction(lead.orgId, async ({ inboxSettings, audit, events }) => {
    await inboxSettings.set(settings);
    await audit.add('inbox.settings_changed', lead.id, settings);
    events.add('inboxSettings.updated', settings);
    return settings;
  });
}
