import { UNCOUNTED } from '../organization/figures.js';

export default function figures({ db }) {
  return {
    organizationsBehind: () =>
      db
        .selectFrom('organizations')
        .select('id')
        .where(({ exists, selectFrom }) =>
          exists(
            selectFrom('conversations')
              .select('conversations.id')
              .whereRef('conversations.orgId', '=', 'organizations.id')
              .where(UNCOUNTED),
          ),
        )
        .execute(),
  };
}
