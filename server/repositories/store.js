import { importFolder } from '../core/modules.js';
import { appendEvents } from './organization/events.js';

/** A class whose instances build each repository of a folder, under its file's name, on first use. */
async function scopeOver(folder) {
  class Scope {
    constructor(parts) {
      Object.assign(this, parts);
    }
  }
  for (const [name, module] of await importFolder(new URL(folder, import.meta.url))) {
    Object.defineProperty(Scope.prototype, name, {
      get() {
        return Object.defineProperty(this, name, { value: module.default(this) })[name];
      },
    });
  }
  return Scope;
}

const OrganizationScope = await scopeOver('./organization/');
const InstallationScope = await scopeOver('./installation/');

/**
 * The way to all stored data. Inside a change, use only the repositories handed to it and wait on
 * nothing else: SQLite has one connection, so a `store.read` there would wait for ever.
 */
export function createStore({ database, vault, clock }) {
  const across = (db) => new InstallationScope({ db, vault, now: clock() });
  const within = (db, orgId, signal) =>
    new OrganizationScope({
      db,
      vault,
      orgId,
      now: clock(),
      signal,
      versions: new Map(),
      searchIndex: database.searchIndex,
    });

  return {
    /** One organization's repositories, for reading. */
    read: (orgId) => within(database.kysely, orgId),

    /**
     * Runs `work` in one transaction with its events, holding the organization's lock. The scope's
     * `signal(topic, payload)` is published once that is committed.
     */
    async change(orgId, work) {
      const { value, signals } = await database.write(orgId, async (db, beforeCommit) => {
        const signals = [];
        const scope = within(db, orgId, (...signal) => signals.push(signal));
        const value = await work(scope);
        if (scope.events.pending.length > 0) {
          beforeCommit(appendEvents, scope.events.pending);
          signals.push(['events', orgId]);
        }
        return { value, signals };
      });
      for (const signal of signals) database.signals.publish(...signal);
      return value;
    },

    /** The repositories that span organizations, for reading. */
    installation: () => across(database.kysely),

    changeInstallation: (work) => database.write('installation', (db) => work(across(db))),

    /** Calls `use` with everything stored, as it stood at one moment. */
    dump: database.dump,

    /** Replaces everything with a dump's contents, then runs `finish` in the same transaction. */
    load: (contents, finish) => database.load(contents, (db) => finish(across(db))),
  };
}
