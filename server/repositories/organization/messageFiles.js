import { writeCompiledOnce } from '../../db/compiledOnce.js';
import { pageOf } from '../paging.js';
import { fromJson } from '../rows.js';

const insert = writeCompiledOnce((db, link) => db.insertInto('messageFiles').values(link));

/** Which messages hold which files. The messages repository keeps it in step with `attachments`. */
export default function messageFiles({ db, orgId }) {
  const all = () => db.selectFrom('messageFiles').where('orgId', '=', orgId);

  async function link({ id: messageId, conversationId, seq, attachments }) {
    for (const { id: mediaId } of fromJson(attachments) ?? [])
      await insert(db, { messageId, mediaId, orgId, conversationId, seq });
  }

  return {
    link,

    async relink(message) {
      await db
        .deleteFrom('messageFiles')
        .where('orgId', '=', orgId)
        .where('messageId', '=', message.id)
        .execute();
      await link(message);
    },

    /** The messages that hold a file, newest first. */
    async page(conversationId, paging) {
      const inChat = all().where('conversationId', '=', conversationId);
      const places = inChat.select(['seq', 'messageId']).distinct();
      const page = await pageOf(places, { ...paging, by: { seq: Number } });
      const ids = page.items.map(({ messageId }) => messageId);
      const withIds = db.selectFrom('messages').selectAll().where('id', 'in', ids);
      const items = ids.length > 0 ? await withIds.orderBy('seq', 'desc').execute() : [];
      return { ...page, items };
    },
  };
}
