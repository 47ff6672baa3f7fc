import { inboxSettingsOf } from '../organization/inboxSettings.js';

export default function inboxRules({ db }) {
  return {
    /** The organizations whose leads have set something that a background job carries out. */
    async organizations() {
      const rows = await db
        .selectFrom('organizations')
        .select(['id', 'timezone', 'roundRobin', 'inboxSettings', 'awayReplyFrom'])
        .where((eb) => eb.or([eb('roundRobin', '=', 1), eb('inboxSettings', 'is not', null)]))
        .execute();
      return rows.map((row) => ({ ...row, ...inboxSettingsOf(row) }));
    },
  };
}
