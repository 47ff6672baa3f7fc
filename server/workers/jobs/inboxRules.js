import { sendAwayReplies } from '../../services/autoReplies/awayReply.js';
import { dealBacklog } from '../../services/conversations/backlog.js';
import { shopsWithRules } from '../../services/conversations/inboxSettings.js';
import { markLateChats } from '../../services/conversations/lateChats.js';
import { repeat } from '../repeat.js';

/** Carries out what leads have set, from the chats as they stand, so a webhook pays nothing for it. */
export default function inboxRules(context) {
  const inEachShop = (name, everyMs, work) =>
    repeat(context, { name, everyMs }, async () => {
      for (const shop of await shopsWithRules(context)) {
        await work(context, shop).catch((err) =>
          context.log.error({ err, orgId: shop.id }, `${name} failed`),
        );
      }
    });

  return [
    inEachShop('away replies', 1000, sendAwayReplies),
    inEachShop('dealing the backlog', 1000, dealBacklog),
    inEachShop('marking late chats', 5000, markLateChats),
  ];
}
