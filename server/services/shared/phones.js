import { normalisePhone } from '../../../rules/phone.js';
import { invalid } from '../../core/errors.js';

/** A number as typed into `field`, read in the organization's country. */
export async function phoneFrom({ organization }, typed, field = 'phone') {
  const phoneE164 = normalisePhone(typed, (await organization.get()).country);
  if (!phoneE164) throw invalid('phone_invalid', { field });
  return phoneE164;
}
