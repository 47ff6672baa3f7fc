import { found } from '../core/errors.js';
import { labelIdsOf } from '../repositories/organization/labelled.js';
import { checkLead } from './assigning.js';
import { changeConversation } from './timeline.js';

const BATCH = 100;

function withLabel(change, conversation, labelId, isOn) {
  const before = labelIdsOf(conversation);
  if (before.includes(labelId) === isOn) return conversation;
  const after = isOn ? [...before, labelId] : before.filter((id) => id !== labelId);
  return changeConversation(change, conversation, { labelIds: JSON.stringify(after) });
}

/** Puts one label on a chat or takes it off, so that two agents labelling at once both succeed. */
export function setLabel({ store }, agent, { id, labelId }, isOn) {
  return store.change(agent.orgId, async (change) => {
    const conversation = found(await change.conversations.get(id));
    found(await change.labels.get(labelId));
    return change.conversations.view(await withLabel(change, conversation, labelId, isOn));
  });
}

/** Takes a label off a batch of its chats, and deletes it with the last. Tells whether it is gone. */
async function peelOff(change, labelId) {
  found(await change.labels.get(labelId));
  const { items, nextCursor } = await change.conversations.page({ labelId, limit: BATCH });
  for (const conversation of items) await withLabel(change, conversation, labelId, false);
  if (nextCursor) return false;

  await change.inboxCounts.forgetLabel(labelId);
  await change.labels.remove(labelId);
  change.events.add('label.deleted', { id: labelId });
  return true;
}

export async function deleteLabel({ store }, lead, labelId) {
  checkLead(lead);
  while (!(await store.change(lead.orgId, (change) => peelOff(change, labelId))));
}
