import { firstCompiledOnce } from '../../db/compiledOnce.js';

const countsOf = firstCompiledOnce((db, { orgId, id, readSeq }) => {
  const inChat = db.selectFrom('messages').where('conversationId', '=', id);
  const fromCustomer = inChat.where('senderType', '=', 'customer').where('imported', '=', 0);
  const count = ({ fn }) => fn.countAll().as('count');
  const answeredSeq = inChat
    .select('answersSeq')
    .where('answersSeq', 'is not', null)
    .where('state', '!=', 'failed')
    .orderBy('answersSeq', 'desc')
    .limit(1);

  return db
    .selectFrom('conversations')
    .select([
      fromCustomer.select(count).where('seq', '>', readSeq).as('unreadCount'),
      fromCustomer
        .select(({ fn }) => fn.min('createdAt').as('since'))
        .where('seq', '>', (eb) => eb.fn.coalesce(answeredSeq, eb.lit(0)))
        .as('unansweredSince'),
      inChat
        .select(count)
        .where('failureCode', 'is not', null)
        .where('discardedAt', 'is', null)
        .where('sentBy', 'is not', null)
        .as('notSentCount'),
    ])
    .where('orgId', '=', orgId)
    .where('id', '=', id);
});

/** What a conversation's messages leave for the team to do. */
export default function outstanding({ db, orgId }) {
  return {
    /**
     * The customer's messages after `readSeq`, the platform's time of the oldest that no reply
     * answers, and the agents' replies that failed and were neither retried nor discarded.
     */
    in: ({ id, readSeq }) => countsOf(db, { orgId, id, readSeq }),
  };
}
