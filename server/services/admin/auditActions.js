const UNDER = {
  agent: [
    'added',
    'renamed',
    'role_changed',
    'admin_given',
    'admin_taken',
    'password_changed',
    'password_reset',
    'unlocked',
    'disabled',
    'enabled',
  ],
  alerts: ['linked', 'unlinked', 'template_chosen'],
  channel: [
    'added',
    'updated',
    'removed',
    'checked',
    'consent_offered',
    'owner_approved',
    'owner_revoked',
  ],
  customer: ['merged', 'deleted', 'erased', 'imported', 'exported'],
  inbox: ['settings_changed'],
  order: ['cancelled', 'exported'],
  organization: ['set_up', 'changed'],
  sign_in: ['failed', 'locked', 'token_reused'],
  sign_out: ['remote', 'everywhere'],
  two_step: ['turned_on', 'turned_off', 'reset', 'recovery_code_used', 'recovery_codes_renewed'],
};

/** Null for a name that the log can hold; else the names that may have been meant. */
export function actionsInsteadOf(action) {
  const [group] = action.split('.');
  if (!Object.hasOwn(UNDER, group)) return Object.keys(UNDER);
  const names = [group, ...UNDER[group].map((name) => `${group}.${name}`)];
  return names.includes(action) ? null : names;
}
