import { defaultInboxSettings } from '../../../rules/inboxSettings.js';
import { fromJson } from '../rows.js';

/** The settings in an organization's row. */
export const inboxSettingsOf = (organization) => ({
  ...defaultInboxSettings,
  ...fromJson(organization.inboxSettings),
  roundRobin: Boolean(organization.roundRobin),
});

export default function inboxSettings(scope) {
  return {
    get: async () => inboxSettingsOf(await scope.organization.get()),

    set: ({ roundRobin, ...rest }) =>
      scope.organization.update({
        roundRobin: Number(roundRobin),
        inboxSettings: JSON.stringify(rest),
      }),
  };
}
