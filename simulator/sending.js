import { loseAnswer, startStep } from './faults.js';
import { postUntilTaken } from './webhooks.js';

/** The shop's message reaches the customer's phone, or is read there, and the platform says so. */
export async function acknowledge(world, chat, message, status) {
  const account = world.accounts.get(chat.accountId);
  if (message.status !== 'read') message.status = status;
  world.changed();
  const event = world.platforms[account.kind].receiptEvent?.(
    account,
    chat,
    message,
    status,
    world.now(),
  );
  if (event) await postUntilTaken(world, account, event);
}

async function tellOfSend(world, account, chat, message) {
  await postUntilTaken(
    world,
    account,
    world.platforms[account.kind].sentEvent(account, chat, message),
  );
  if (chat.isOnline && !message.failure) await acknowledge(world, chat, message, 'delivered');
}

/** Takes a message that has passed its platform's checks, with the webhooks and faults that follow. */
export async function takeSend(world, chat, fields) {
  const account = world.accounts.get(chat.accountId);
  const { faultAnswers, sentEvent } = world.platforms[account.kind];
  const fault = await startStep(world, chat.id, 'send', faultAnswers);

  const message = world.record(chat, 'business', fields);
  const told = sentEvent && !fault.isQuiet && tellOfSend(world, account, chat, message);
  if (fault.webhooksFirst) await told;
  await fault.after?.(message);
  if (fault.lose) await loseAnswer(world, fault.lose);
  return message;
}
