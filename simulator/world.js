import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { createFaults } from './faults.js';
import { createFiles } from './files.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Everything the platforms know: accounts, their customers' chats, and faults waiting to happen. */
export function createWorld({ platforms, stateFile, clock, listsHistory }) {
  const saved = stateFile && fs.existsSync(stateFile) ? JSON.parse(fs.readFileSync(stateFile)) : {};
  const accounts = byId(saved.accounts ?? []);
  const chats = byId(saved.chats ?? []);
  const changes = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();

  function changed() {
    if (stateFile) {
      const state = { accounts: [...accounts.values()], chats: [...chats.values()] };
      fs.writeFileSync(`${stateFile}.new`, JSON.stringify(state));
      fs.renameSync(`${stateFile}.new`, stateFile);
    }
    changes.emit('change');
  }

  function keep(records, record) {
    records.set(record.id, record);
    changed();
    return record;
  }

  const world = {
    listsHistory,
    platforms,
    accounts,
    chats,
    changes,
    changed,
    files: createFiles(stateFile && `${stateFile}.files`),
    faults: createFaults(),
    now: clock,
    closed: closing.signal,
    close: () => closing.abort(),

    addAccount: (account) => keep(accounts, { ...account, webhook: null }),

    addChat(accountId, person) {
      const ids = platforms[accounts.get(accountId).kind].newCustomer(person);
      return keep(chats, { ...person, ...ids, accountId, messages: [] });
    },

    findAccount: (kind, fits) =>
      [...accounts.values()].find((account) => account.kind === kind && fits(account)),

    findChat: (account, fits) =>
      [...chats.values()].find((chat) => chat.accountId === account.id && fits(chat)),

    /** An account's chats that hold a message, the latest first. */
    pastChats: (account) =>
      [...chats.values()]
        .filter(
          (chat) => world.listsHistory && chat.accountId === account.id && chat.messages.length > 0,
        )
        .sort((one, other) => other.messages.at(-1).at - one.messages.at(-1).at),

    /** Adds a message to a chat. `from` is `customer` or `business`. */
    record(chat, from, fields) {
      const id = platforms[accounts.get(chat.accountId).kind].newMessageId(chat);
      const message = { id, from, at: clock(), ...fields };
      chat.messages.push(message);
      changed();
      return message;
    },

    sinceCustomerWrote: (chat) =>
      clock() - (chat.messages.findLast(({ from }) => from === 'customer')?.at ?? 0),
  };
  return world;
}
