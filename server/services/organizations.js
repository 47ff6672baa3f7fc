import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod';
import { orgCode } from '../../rules/signIn.js';
import { parse, SetupError } from '../core/errors.js';

function knownZone(name, context) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // The resolved name mends case, but may also be an older alias such as Asia/Saigon.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    context.addIssue(`"${name}" is not a time zone such as Asia/Ho_Chi_Minh`);
    return z.NEVER;
  }
}

const upperCase = z.string().trim().toUpperCase();

const organizationFields = z.object({
  code: orgCode.regex(/^\S+$/, 'a code has no spaces'),
  name: z.string().trim().min(1, 'give a name').max(200),
  country: upperCase.refine(isSupportedCountry, 'give a two-letter country code such as VN'),
  timezone: z.string().trim().transform(knownZone),
  currency: upperCase.refine(
    (code) => Intl.supportedValuesOf('currency').includes(code),
    'give a three-letter currency code such as USD',
  ),
});

export async function addOrganization({ store }, input) {
  const fields = parse(organizationFields, input);
  const added = await store.changeInstallation(async ({ organizations }) => {
    if (await organizations.byCode(fields.code)) {
      throw new SetupError(`An organization with the code "${fields.code}" already exists`);
    }
    return organizations.add(fields);
  });
  return store.read(added.id).organization.view(added);
}

export async function organizationByCode({ store }, code) {
  const organization = await store.installation().organizations.byCode(parse(orgCode, code));
  if (!organization) throw new SetupError(`No organization has the code "${code}"`);
  return organization;
}
