import { placeholderStart } from '../../../rules/channels.js';
import { NAME_LENGTH } from '../../../rules/fields.js';
import { codePoints } from '../../../rules/text.js';
import { saveCustomer } from './updates.js';

const letters = new Intl.Segmenter();

/** A platform's name for somebody as we store it, shortened between letters; '' if it is none. */
function tidied(given) {
  const name = typeof given === 'string' ? given.toWellFormed().normalize('NFC').trim() : '';
  let kept = '';
  for (const { segment } of letters.segment(name.slice(0, NAME_LENGTH * 4))) {
    if (codePoints(kept + segment) > NAME_LENGTH) break;
    kept += segment;
  }
  // Some people go by a name made of characters that show nothing.
  return /[^\s\p{C}\p{Default_Ignorable_Code_Point}\u2800]/u.test(kept) ? kept.trim() : '';
}

export function nameFor(channel, sender) {
  const name = tidied(sender.name);
  if (name) return { name, namedBy: 'platform' };
  const ending = (sender.phone ?? sender.ids[0]).slice(-4).toWellFormed();
  return { name: placeholderStart(channel) + ending, namedBy: 'placeholder' };
}

export const looksUnnamed = ({ channel, customerName }) =>
  customerName.startsWith(placeholderStart(channel));

/** Takes a platform's name in place of a placeholder or of `replacing`, never of an agent's edit. */
export async function nameCustomer(tx, customerId, given, replacing) {
  const name = tidied(given);
  const customer = await tx.customers.get(customerId);
  const mayChange =
    customer.namedBy === 'placeholder' ||
    (customer.namedBy === 'platform' && customer.name === replacing);
  if (name && mayChange && name !== customer.name)
    await saveCustomer(tx, customer, { name, namedBy: 'platform' });
}
