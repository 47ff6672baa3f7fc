import { requireLead } from '../shared/permissions.js';

const view = ({ confirmationText }) => ({ confirmationText });

export const getOrderSettings = async ({ store }, agent) =>
  view(await store.read(agent.orgId).organization.get());

export function saveOrderSettings({ store }, lead, settings) {
  requireLead(lead);
  return store.transaction(lead.orgId, async ({ organization, events }) => {
    const saved = view(await organization.update(settings));
    events.add('orderSettings.updated', saved);
    return saved;
  });
}
