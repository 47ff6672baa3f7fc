import { expressionBuilder, sql } from 'kysely';

const eb = expressionBuilder();

// Every other chat's `waitRank` lies far above any time.
const LAST_WAITING_RANK = 2 ** 52;

export const isWaiting = () => eb('waitRank', '<', sql.lit(LAST_WAITING_RANK));

const unseenMentionsOf = (db, agentId) =>
  db
    .selectFrom('notices')
    .select('notices.conversationId')
    .where('notices.agentId', '=', agentId)
    .where('notices.seen', '=', 0)
    .where('notices.kind', '=', 'mention');

/** The condition on a conversation for each `needs`. Literals let the partial indexes serve. */
export const needing = (db, needs, readerId) =>
  ({
    waiting: isWaiting,
    late: () => eb('waitingSince', '=', eb.ref('lateWaitSince')),
    unread: () => eb('unreadCount', '>', sql.lit(0)),
    notSent: () => eb('notSentCount', '>', sql.lit(0)),
    mention: () => eb('conversations.id', 'in', unseenMentionsOf(db, readerId)),
  })[needs]();
