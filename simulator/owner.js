import { actAsCustomer } from './customer.js';
import { digits, token } from './ids.js';
import { connectionEvent } from './platforms/telegramBusiness.js';
import { postUntilTaken } from './webhooks.js';

/** The side of somebody who lets a bot answer for their own Telegram account. */
export function actAsOwner(world, account, person) {
  const owner = { id: digits(10), ...person };
  account.owners = [...(account.owners ?? []), owner];

  function change(changes) {
    Object.assign(owner, changes);
    world.changed();
    return postUntilTaken(world, account, connectionEvent(account, owner));
  }

  return {
    owner,

    /** Each attachment is a new connection, with a new id. */
    attach: ({ canReply = true } = {}) =>
      change({ connectionId: token(12), isEnabled: true, canReply, attachedAt: world.now() }),
    detach: () => change({ isEnabled: false }),

    /** Somebody who writes to the owner. `userId` makes them one who also knows the bot. */
    customer: (writer) =>
      actAsCustomer(world, world.addChat(account.id, { ...writer, ownerId: owner.id })),
  };
}
