import { deferredWrite } from '../../db/groupedWrites.js';
import { identityKey } from '../chatsByIdentity.js';

const insert = deferredWrite('identities', (db, row, isClaim) =>
  db
    .insertInto('identities')
    .values(row)
    .onConflict((conflict) =>
      isClaim
        ? conflict
            .columns(['accountId', 'externalId'])
            .doUpdateSet({ conversationId: row.conversationId })
        : conflict.doNothing(),
    ),
);

export default function identities({ db, orgId, movedIdentities }) {
  async function lead({ id: conversationId, accountId }, externalIds, isClaim) {
    for (const externalId of externalIds) {
      movedIdentities.add(identityKey({ accountId, externalId }));
      await insert(db, { orgId, accountId, externalId, conversationId, shape: isClaim });
    }
  }

  return {
    /** Leads each id to the conversation, unless it already leads somewhere. */
    add: (conversation, externalIds) => lead(conversation, externalIds, false),

    /** Leads each id to the conversation, also one that used to be somebody else's. */
    claim: (conversation, externalIds) => lead(conversation, externalIds, true),
  };
}
