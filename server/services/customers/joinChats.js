// Webhooks can overtake one another, so a message from a customer's new number may start a second
// chat before the notice of the change arrives.
import { labelIdsOf } from '../../repositories/organization/labelled.js';
import { recordActivity } from '../conversations/activity.js';
import { recounted } from '../conversations/recount.js';
import { NO_PREVIEW } from '../conversations/timeline.js';
import { mergeCustomer } from './updates.js';

// The stray chat is the later one, so these are as it has them.
const FROM_STRAY = [
  ...Object.keys(NO_PREVIEW),
  'lastMessageAt',
  'status',
  'snoozed',
  'snoozedUntil',
];

function joinedFields(stray, lasting) {
  const labelIds = [...new Set([lasting, stray].flatMap(labelIdsOf))];
  const latest = stray.customerWroteAt > lasting.customerWroteAt ? stray : lasting;
  return {
    ...(!lasting.spam && Object.fromEntries(FROM_STRAY.map((name) => [name, stray[name]]))),
    assigneeId: lasting.assigneeId ?? stray.assigneeId,
    labelIds: labelIds.length > 0 ? JSON.stringify(labelIds) : null,
    readSeq: stray.readSeq > 0 ? lasting.lastSeq + stray.readSeq : lasting.readSeq,
    awayRepliedAt: stray.awayRepliedAt ?? lasting.awayRepliedAt,
    customerWroteAt: latest.customerWroteAt,
    replyWindowEndsAt: latest.replyWindowEndsAt,
  };
}

/** A record that only the stray chat made gives way to the one that the team has kept. */
async function dropStrayCustomer(tx, { customerId }, lasting) {
  const [customer, kept] = [
    await tx.customers.get(customerId),
    await tx.customers.get(lasting.customerId),
  ];
  const isStray =
    !customer.createdBy && (await tx.conversations.ofCustomer(customerId)).length === 0;
  if (isStray && customer.id !== kept.id) await mergeCustomer(tx, customer, kept, null);
}

/** Joins `stray` onto the end of `lasting`, and gives that as it then stands. */
export async function joinChats(tx, stray, lasting) {
  await tx.joinedChats.join(stray, lasting);
  // Erasure finds events by their chat, and this one is no longer anybody's.
  tx.events.blank([stray.id]);
  tx.events.add('conversation.deleted', {
    id: stray.id,
    intoId: lasting.id,
    seqShift: lasting.lastSeq,
  });

  const grown = await tx.conversations.update(lasting, {
    lastSeq: lasting.lastSeq + stray.lastSeq,
  });
  const changes = await recounted(tx, grown, joinedFields(stray, lasting));
  // A device that holds this chat sees a gap before this activity, and fetches it.
  await recordActivity(tx, grown, null, { type: 'newNumber' }, changes);
  await dropStrayCustomer(tx, stray, lasting);
  return tx.conversations.get(lasting.id);
}
