import { sql } from 'kysely';
import { compiledOnce, firstCompiledOnce } from '../db/compiledOnce.js';
import { readingAhead } from '../db/readAhead.js';
import { selectRows } from './inboxPage.js';

const byIdentity = (db, { orgId, accountId, externalId, messageExternalId }) =>
  selectRows(db.selectFrom('conversations'))
    .innerJoin('identities', 'identities.conversationId', 'conversations.id')
    .where('conversations.orgId', '=', orgId)
    .where('identities.accountId', '=', accountId)
    .where('identities.externalId', '=', externalId)
    .select((eb) =>
      eb
        .selectFrom('messages')
        .select('messages.id')
        .whereRef('messages.conversationId', '=', 'conversations.id')
        .where('messages.externalId', '=', messageExternalId)
        .as('knownMessageId'),
    );

const one = firstCompiledOnce(byIdentity);

// The limit keeps each a look-up by key, where a join could read a whole table.
const many = compiledOnce((db, { orgId, json }) => {
  const each = byIdentity(db, {
    orgId,
    accountId: sql.ref('wanted.accountId'),
    externalId: sql.ref('wanted.externalId'),
    messageExternalId: sql.ref('wanted.messageExternalId'),
  });
  const wanted = sql`json_to_recordset(${json})
    as wanted (at integer, "accountId" text, "externalId" text, "messageExternalId" text)`;
  return db
    .selectFrom(sql`(select * from ${wanted})`.as('wanted'))
    .crossJoinLateral(each.limit(sql.lit(1)).as('chat'))
    .select('wanted.at')
    .selectAll('chat');
});

export const identityKey = ({ accountId, externalId }) => `${accountId} ${externalId}`;

/** Finds the conversation for `{accountId, externalId, messageExternalId}`. */
export const chatsByIdentity = ({ db, orgId, versions, movedIdentities }) =>
  readingAhead(db, {
    readOne: (wanted) => one(db, { orgId, ...wanted }),
    readMany: (json) => many(db, { orgId, json }),
    // Whatever adds a message also raises its conversation's version.
    isCurrent: (wanted, chat) =>
      !movedIdentities.has(identityKey(wanted)) &&
      (!chat || (versions.get(chat.id) ?? chat.version) === chat.version),
  });
