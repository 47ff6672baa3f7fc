import * as z from 'zod';
import {
  address,
  clientId,
  id,
  optionalText,
  pageQuery,
  personName,
  searchQuery,
  typedPhone,
} from './fields.js';
import { normalisePhone } from './phone.js';

/** How a customer who is added by hand made contact. The others have their channel as source. */
export const contactSources = [
  'phone_call',
  'walk_in',
  'own_facebook',
  'own_telegram',
  'own_tiktok',
];

export const customerNotes = optionalText(2000, 'notes_too_long');

const fields = z.object({
  name: personName,
  phone: typedPhone,
  source: z.enum(contactSources, 'source_required'),
  address,
  notes: customerNotes,
});

export const newCustomer = fields.extend({ clientId: clientId.nullish() });

export const customerChanges = fields.partial();

export const mergeTarget = z.object({ intoId: id });

export const customersQuery = pageQuery.extend({ q: searchQuery });

/** The form for a new customer, or for `customer`, who may have come by chat with no number. */
export function customerForm(country, customer) {
  const mayBeBlank = customer?.phoneE164 === null;
  const phone = typedPhone.refine(
    (typed) => (mayBeBlank && typed.trim() === '') || normalisePhone(typed, country) !== null,
    'phone_invalid',
  );
  return fields.extend({ phone, ...(customer && { source: z.string() }) });
}

/** Why a customer cannot be deleted, as an error code; null when they can. */
export function deletionProblem({ hasOrders, hasConversations }) {
  if (hasOrders) return 'customer_has_orders';
  return hasConversations ? 'customer_has_conversations' : null;
}
