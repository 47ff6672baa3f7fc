import { channelKinds } from '../../../rules/channels.js';
import { statusFilters } from '../../../rules/conversations.js';
import { isWaiting } from '../needs.js';

/** The ids of waiting chats that a background job has work for. Each query stays on an index. */
export default function waitingChats({ db, orgId }) {
  const waiting = () =>
    db
      .selectFrom('conversations')
      .select('conversations.id')
      .where('conversations.orgId', '=', orgId)
      .where('shelf', 'in', statusFilters.active)
      .where('channel', 'in', channelKinds)
      .where(isWaiting());
  const longestFirst = async (query, limit) =>
    (await query.orderBy('waitRank').limit(limit).execute()).map(({ id }) => id);

  return {
    /** Those that have waited since `time` or longer, and are not marked late. */
    newlyLate: (time, limit) =>
      longestFirst(
        waiting()
          .where('waitRank', '<=', time)
          .whereRef('lateWaitSince', 'is distinct from', 'waitingSince'),
        limit,
      ),

    /** Those marked late that began to wait after `time`. */
    wronglyLate: (time, limit) =>
      longestFirst(
        waiting().where('waitRank', '>', time).whereRef('lateWaitSince', '=', 'waitingSince'),
        limit,
      ),

    /**
     * Those with no away reply since `closedSince`, whose customer wrote after `wroteSince` by the
     * platform's clock, and whose newest message was stored after `storedSince`.
     */
    owedAwayReply: ({ closedSince, wroteSince, storedSince }, { id, limit }) =>
      longestFirst(
        waiting()
          .$if(id !== undefined, (query) => query.where('conversations.id', '=', id))
          .where('lastMessageAt', '>=', storedSince)
          .where('awayRepliedAt', '<=', closedSince)
          .where((eb) =>
            eb.exists(
              eb
                .selectFrom('messages')
                .select('messages.id')
                .whereRef('messages.conversationId', '=', 'conversations.id')
                .where('senderType', '=', 'customer')
                .where('imported', '=', 0)
                .where('messages.createdAt', '>=', wroteSince),
            ),
          ),
        limit,
      ),

    /** The unassigned, longest wait first, each with the activity that left it so, if any. */
    unassigned: (limit) =>
      waiting()
        .where('assigneeId', 'is', null)
        .select((eb) =>
          eb
            .selectFrom('messages')
            .select('content')
            .whereRef('messages.conversationId', '=', 'conversations.id')
            .whereRef('seq', '=', 'assignedSeq')
            .where('sentBy', 'is not', null)
            .as('release'),
        )
        .orderBy('waitRank')
        .orderBy('conversations.id')
        .limit(limit)
        .execute(),
  };
}
