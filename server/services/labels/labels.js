import { MAX_LABELS } from '../../../rules/labels.js';
import { listKeptByLeads } from '../shared/listKeptByLeads.js';
import { found } from '../../core/errors.js';
import { labelIdsOf } from '../../repositories/organization/labelled.js';
import { requireLead } from '../shared/permissions.js';
import { saveConversation } from '../conversations/timeline.js';

const BATCH = 100;

export const labelList = listKeptByLeads({
  repository: 'labels',
  event: 'label',
  key: 'name',
  limit: MAX_LABELS,
  taken: 'label_name_taken',
  tooMany: 'too_many_labels',
});

function withLabel(tx, conversation, labelId, isOn) {
  const before = labelIdsOf(conversation);
  if (before.includes(labelId) === isOn) return conversation;
  const after = isOn ? [...before, labelId] : before.filter((id) => id !== labelId);
  return saveConversation(tx, conversation, { labelIds: JSON.stringify(after) });
}

/** Puts one label on a chat or takes it off, so that two agents labelling at once both succeed. */
export function setLabel({ store }, agent, { id, labelId }, isOn) {
  return store.transaction(agent.orgId, async (tx) => {
    const conversation = found(await tx.conversations.get(id));
    found(await tx.labels.get(labelId));
    return tx.conversations.view(await withLabel(tx, conversation, labelId, isOn));
  });
}

/** Takes a label off a batch of its chats, and deletes it with the last. Tells whether it is gone. */
async function removeFromSomeChats(tx, labelId) {
  found(await tx.labels.get(labelId));
  const { items, nextCursor } = await tx.conversations.page({ labelId, limit: BATCH });
  for (const conversation of items) await withLabel(tx, conversation, labelId, false);
  if (nextCursor) return false;

  await tx.inboxCounts.forgetLabel(labelId);
  await tx.labels.remove(labelId);
  tx.events.add('label.deleted', { id: labelId });
  return true;
}

export async function deleteLabel({ store }, lead, labelId) {
  requireLead(lead);
  while (!(await store.transaction(lead.orgId, (tx) => removeFromSomeChats(tx, labelId))));
}
