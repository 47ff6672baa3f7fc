import { channelLimits } from '../../rules/channels.js';
import { NAME_LENGTH } from '../../rules/fields.js';
import { codePoints } from '../../rules/text.js';

const letters = new Intl.Segmenter();

function shortened(name) {
  let kept = '';
  for (const { segment } of letters.segment(name.slice(0, NAME_LENGTH * 4))) {
    if (codePoints(kept + segment) > NAME_LENGTH) break;
    kept += segment;
  }
  return kept.trim();
}

function nameFor(kind, sender) {
  const name = shortened((sender.name ?? '').normalize('NFC').trim());
  if (name) return { name, namedBy: 'platform' };
  return {
    name: `${channelLimits[kind].label} customer ${sender.ids[0].slice(-4)}`,
    namedBy: 'placeholder',
  };
}

async function customerFor({ customers, events }, account, sender) {
  const phoneE164 = sender.phone ?? null;
  const known = phoneE164 && (await customers.byPhone(phoneE164));
  if (known) return known;

  const customer = await customers.add({
    ...nameFor(account.kind, sender),
    phoneE164,
    source: account.kind,
  });
  events.add('customer.updated', customers.view(customer));
  return customer;
}

/** The one lasting conversation with a sender on an account, made with their customer if new. */
export async function conversationWith(change, account, sender) {
  for (const externalId of sender.ids) {
    const known = await change.conversations.byIdentity(account.id, externalId);
    if (known) return known;
  }

  const customer = await customerFor(change, account, sender);
  const conversation = await change.conversations.add({
    account,
    customer,
    address: sender.address,
  });
  await change.identities.add(conversation, sender.ids);
  return conversation;
}
