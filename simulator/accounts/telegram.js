// A bot's own side of the Bot API: its token, its webhook, and the updates that wait for a poll.
import { digits, token } from '../ids.js';
import { isCallbackUrl, postUntilTaken } from '../webhooks.js';

/** Each bot's open `getUpdates`, as the function that ends it. */
const openPolls = new WeakMap();

const KINDS = [
  ...['message', 'edited_message', 'message_reaction', 'business_connection'],
  ...['business_message', 'edited_business_message', 'deleted_business_messages'],
];

export const ok = (result) => ({ ok: true, result });
export const refusal = (code, description) => ({ ok: false, error_code: code, description });

export function newAccount() {
  const id = digits(10);
  return { id, settings: { botToken: `${id}:${token()}`, mode: 'webhook' } };
}

export const botOf = (account) => ({
  id: Number(account.id),
  is_bot: true,
  first_name: account.name,
  username: 'simulated_bot',
});

export const botWithToken = (world, given) =>
  world.findAccount(
    'telegram',
    ({ settings, isRevoked }) => !isRevoked && settings.botToken === given,
  );

/** Telegram makes no update of a kind that the bot has left out of `allowed_updates`. */
export const isAskedFor = ({ allowedUpdates }, update) =>
  !KINDS.some((kind) => update?.[kind] && allowedUpdates?.includes(kind) === false);

/** Without a webhook, an update waits until a poll confirms it. */
export function keepForPoll(account, update) {
  account.updates = [...(account.updates ?? []), update];
  endPoll(account);
}

const endPoll = (account, answer) => openPolls.get(account)?.(answer);

const nextNews = (world, account, seconds) =>
  new Promise((resolve) => {
    const timer = setTimeout(end, seconds * 1000).unref();
    const endIfRevoked = () => account.isRevoked && end(refusal(401, 'Unauthorized'));
    function end(answer) {
      clearTimeout(timer);
      world.changes.off('change', endIfRevoked);
      resolve(answer);
    }
    world.changes.on('change', endIfRevoked);
    openPolls.set(account, end);
  });

const terminatedBy = (what) => refusal(409, `Conflict: terminated by ${what} request`);

export const accountMethods = {
  getMe: ({ account }) => ok(botOf(account)),

  getWebhookInfo: ({ account }) =>
    ok({
      url: account.webhook?.url ?? '',
      has_custom_certificate: false,
      pending_update_count: account.updates?.length ?? 0,
      allowed_updates: account.allowedUpdates,
      ...account.webhookInfo,
    }),

  setWebhook({ world, account, body }) {
    if (!isCallbackUrl(body.url))
      return refusal(400, 'Bad Request: bad webhook: An HTTPS URL must be provided for webhook');
    account.webhook = { url: body.url, secret: body.secret_token };
    account.allowedUpdates = body.allowed_updates ?? account.allowedUpdates;
    endPoll(account, terminatedBy('setWebhook'));
    for (const update of account.updates?.splice(0) ?? []) postUntilTaken(world, account, update);
    world.changed();
    return ok(true);
  },

  deleteWebhook({ world, account }) {
    account.webhook = null;
    world.changed();
    return ok(true);
  },

  async getUpdates({ world, account, body }) {
    const { offset = 0, timeout = 0, limit = 100 } = body;
    if (account.webhook)
      return refusal(409, "Conflict: can't use getUpdates method while webhook is active");
    account.allowedUpdates = body.allowed_updates ?? account.allowedUpdates;
    endPoll(account, terminatedBy('other getUpdates'));
    account.updates = (account.updates ?? []).filter((update) => update.update_id >= offset);
    const ended =
      account.updates.length === 0 && (await nextNews(world, account, Math.min(timeout, 50)));
    return ended || ok(account.updates.slice(0, limit));
  },
};
