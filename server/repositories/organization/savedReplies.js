import { sharedList } from '../sharedList.js';

// A phone may be offline with a saved reply's photo still in its queue.
const KEPT_AFTER_USE_MS = 7 * 24 * 3_600_000;

/** Saved replies, each with its `mediaIds` and `attachments`. */
export default function savedReplies(scope) {
  const { db, orgId, now } = scope;
  const rows = sharedList(scope, 'savedReplies', ['shortcut', 'text']);

  async function withFiles(replies) {
    if (replies.length === 0) return replies;
    const ids = replies.map(({ id }) => id);
    const files = await db
      .selectFrom('savedReplyFiles')
      .innerJoin('media', 'media.id', 'mediaId')
      .selectAll('media')
      .select('savedReplyId')
      .where('savedReplyId', 'in', ids)
      .orderBy('position')
      .execute();
    return replies.map((reply) => {
      const own = files.filter(({ savedReplyId }) => savedReplyId === reply.id);
      return {
        ...reply,
        mediaIds: own.map(({ id }) => id),
        attachments: own.map(scope.media.view),
      };
    });
  }

  const oneWithFiles = async (reply) => reply && (await withFiles([reply]))[0];

  async function setFiles({ id: savedReplyId, mediaIds: former = [] }, mediaIds) {
    await db.deleteFrom('savedReplyFiles').where('savedReplyId', '=', savedReplyId).execute();
    if (mediaIds.length > 0) {
      const links = mediaIds.map((mediaId, position) => ({
        savedReplyId,
        position,
        mediaId,
        orgId,
      }));
      await db.insertInto('savedReplyFiles').values(links).execute();
      await scope.media.discardAt(mediaIds, null);
    }
    await scope.media.release(former, now + KEPT_AFTER_USE_MS);
  }

  return {
    get: async (id) => oneWithFiles(await rows.get(id)),
    list: async () => withFiles(await rows.list()),

    async add({ mediaIds, ...fields }) {
      const reply = await rows.add(fields);
      if (mediaIds) await setFiles(reply, mediaIds);
      return oneWithFiles(reply);
    },

    async update(reply, { mediaIds, ...fields }) {
      if (mediaIds) await setFiles(reply, mediaIds);
      return oneWithFiles(await rows.update(reply, fields));
    },

    async remove(reply) {
      await setFiles(reply, []);
      await rows.remove(reply.id);
    },

    /** How often an agent has used each, by its id. */
    async usesOf(agentId) {
      const uses = await db
        .selectFrom('savedReplyUses')
        .select(['savedReplyId', 'count'])
        .where('agentId', '=', agentId)
        .execute();
      return new Map(uses.map(({ savedReplyId, count }) => [savedReplyId, count]));
    },

    countUse: (agentId, savedReplyId) =>
      db
        .insertInto('savedReplyUses')
        .values({ agentId, savedReplyId, orgId, count: 1 })
        .onConflict((conflict) =>
          conflict
            .columns(['agentId', 'savedReplyId'])
            .doUpdateSet((eb) => ({ count: eb('savedReplyUses.count', '+', 1) })),
        )
        .execute(),
  };
}
