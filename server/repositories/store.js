import { AsyncLocalStorage } from 'node:async_hooks';
import { importFolder } from '../core/modules.js';
import { appendEvents } from './organization/events.js';

/** A class whose instances build each repository of a folder, under its file's name, on first use. */
async function scopeOver(folder) {
  class Scope {
    constructor(parts) {
      Object.assign(this, parts);
      this.built = new Map();
    }
  }
  for (const [name, module] of await importFolder(new URL(folder, import.meta.url))) {
    Object.defineProperty(Scope.prototype, name, {
      get() {
        if (!this.built.has(name)) this.built.set(name, module.default(this));
        return this.built.get(name);
      },
    });
  }
  return Scope;
}

const OrganizationScope = await scopeOver('./organization/');
const InstallationScope = await scopeOver('./installation/');

const running = new AsyncLocalStorage();
let openCount = 0;

// SQLite has one connection, so this would wait for ever on the transaction around it.
function requireNoTransaction() {
  if (running.getStore()?.isOpen)
    throw new Error('Inside a transaction, use the repositories handed to it and not the store');
}

/** The way to all stored data. Inside a transaction, wait on nothing but its own repositories. */
export function createStore({ database, vault, clock }) {
  function write(lock, work) {
    requireNoTransaction();
    return database.write(lock, (...parts) => {
      const transaction = { isOpen: true };
      openCount += 1;
      const outcome = running.run(transaction, async () => work(...parts));
      return outcome.finally(() => {
        transaction.isOpen = false;
        // On Node 20 it slows every promise of the process for as long as it is on.
        if (--openCount === 0) running.disable();
      });
    });
  }

  async function logEvents(db, entries) {
    const appended = await appendEvents(db, entries);
    return () => {
      for (const [orgId, events] of appended) database.signals.publish('events', orgId, events);
    };
  }

  const across = (db) => new InstallationScope({ db, vault, now: clock() });
  const within = (db, orgId, signal) =>
    new OrganizationScope({
      db,
      vault,
      orgId,
      now: clock(),
      signal,
      versions: new Map(),
      movedIdentities: new Set(),
      searchIndex: database.searchIndex,
    });

  return {
    /** One organization's repositories, for reading. */
    read(orgId) {
      requireNoTransaction();
      return within(database.kysely, orgId);
    },

    /**
     * Runs `work` in one transaction with its events, holding the organization's lock. The scope's
     * `signal(topic, payload)` is published once that is committed.
     */
    async transaction(orgId, work) {
      const { value, signals } = await write(orgId, async (db, beforeCommit) => {
        const signals = [];
        const scope = within(db, orgId, (...signal) => signals.push(signal));
        const value = await work(scope);
        if (scope.events.pending.length > 0) beforeCommit(logEvents, scope.events.pending);
        return { value, signals };
      });
      for (const signal of signals) database.signals.publish(...signal);
      return value;
    },

    /**
     * Runs `work` without the organization's lock, so on PostgreSQL no message waits for it. It must
     * lock what it relies on, and can add no event or signal.
     */
    transactionBeside: (orgId, work) => write(`beside ${orgId}`, (db) => work(within(db, orgId))),

    /** The repositories that span organizations, for reading. */
    installation() {
      requireNoTransaction();
      return across(database.kysely);
    },

    installationTransaction: (work) => write('installation', (db) => work(across(db))),

    /** Calls `use` with everything stored, as it stood at one moment. */
    dump: database.dump,

    /** Clears what has been deleted out of the database's own files, where they are ours to rewrite. */
    scrub: database.scrub,
    finishScrubbing: database.finishScrubbing,

    /** The quick part of `scrub`. Tells whether it was done; a long read can be in the way. */
    emptyLog: database.emptyLog,

    /** Replaces everything with a dump's contents, then runs `finish` in the same transaction. */
    load: (contents, finish) => database.load(contents, (db) => finish(across(db))),
  };
}
