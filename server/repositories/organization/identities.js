import { writeCompiledOnce } from '../../db/compiledOnce.js';

const insert = writeCompiledOnce((db, row, isClaim) =>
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

export default function identities({ db, orgId }) {
  async function lead({ id: conversationId, accountId }, externalIds, isClaim) {
    for (const externalId of externalIds)
      await insert(db, { orgId, accountId, externalId, conversationId }, isClaim);
  }

  return {
    /** Leads each id to the conversation, unless it already leads somewhere. */
    add: (conversation, externalIds) => lead(conversation, externalIds, false),

    /** Leads each id to the conversation, also one that used to be somebody else's. */
    claim: (conversation, externalIds) => lead(conversation, externalIds, true),
  };
}
