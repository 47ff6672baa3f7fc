import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod';
import { id, optionalParameter, personName } from './fields.js';
import { email, newPassword, orgCode, roles } from './signIn.js';

export const role = z.string().trim().toLowerCase().pipe(z.enum(roles, 'role_unknown'));

export const newAgent = z.object({ email, name: personName, role: role.default('agent') });

/** Without an heir, chats are left unassigned and tasks go to a lead. */
export const disabling = z.object({ heirId: id.nullish() });

function knownZone(name, context) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // The resolved name fixes case, but may also be an older alias such as Asia/Saigon.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    context.addIssue({ code: 'custom', message: 'timezone_unknown', params: { value: name } });
    return z.NEVER;
  }
}

const upperCase = z.string().trim().toUpperCase();

export const newOrganization = z.object({
  code: orgCode.regex(/^\S+$/, 'code_has_spaces'),
  name: z.string().trim().min(1, 'name_required').max(200),
  country: upperCase.refine(isSupportedCountry, 'country_unknown'),
  timezone: z.string().trim().transform(knownZone),
  currency: upperCase.refine(
    // eslint-disable-next-line no-restricted-properties -- only the server and the console run this
    (code) => Intl.supportedValuesOf('currency').includes(code),
    'currency_unknown',
  ),
});

export const organizationChanges = newOrganization
  .omit({ code: true })
  .extend({ requireTwoStep: z.union([z.boolean(), z.stringbool()], 'give on or off') })
  .partial();

export const firstAdministrator = z.object({ name: personName, email, password: newPassword });

export const accountName = z.string('name_required').trim().min(1, 'name_required').max(80);

const day = z.iso.date('give a day such as 2027-01-31');

export const auditFilters = z.object({
  agentId: optionalParameter(id),
  action: optionalParameter(z.string().trim().toLowerCase().max(64)),
  since: optionalParameter(day),
  until: optionalParameter(day),
  limit: z.coerce.number('give a number from 1 to 10000').int().min(1).max(10_000).default(50),
  cursor: optionalParameter(z.string().max(1000)),
});
