import { changeAgent } from './agents.js';
import { checkLead } from './assigning.js';

/** An agent who is away keeps their open chats, but gets no new or reopened ones. */
export function setAway({ store }, me, away) {
  return store.change(me.orgId, async (change) => {
    const agent = await change.agents.get(me.id);
    return change.agents.view(await changeAgent(change, agent, { away: Number(away) }));
  });
}

export const getInboxSettings = ({ store }, agent) => store.read(agent.orgId).inboxSettings.get();

export function setInboxSettings({ store }, lead, settings) {
  checkLead(lead);
  return store.change(lead.orgId, async ({ inboxSettings, audit, events }) => {
    await inboxSettings.set(settings);
    await audit.add('inbox.settings_changed', lead.id, settings);
    events.add('inboxSettings.updated', settings);
    return settings;
  });
}
