import { createAction } from '@reduxjs/toolkit';
import i18next from 'i18next';
import { mentionsAny } from '../erased';
import { toastShown } from '../toast';

/** Storage holds `value` for this record, or nothing if it is null. */
export const recordRead = createAction('device/recordRead');

const keyOf = (name, id) => `${name}/${id}`;

// What an agent left unsent is kept under these keys while a colleague uses the device.
const ASIDE = 'aside/';
const asideFor = (agentId) => `${ASIDE}${agentId}/`;

/** The state of a slice with `records` once a record has been read into it. */
export function withRecord({ slice, records }, state, action) {
  if (!recordRead.match(action) || action.payload.name !== slice.name) return state;
  const { id, value } = action.payload;
  const { [id]: _replaced, ...others } = state[records];
  return { ...state, [records]: value === null ? others : { ...others, [id]: value } };
}

/**
 * Stores what the agent wrote with one key per record, so that two tabs never overwrite each other
 * and a damaged value costs one record. Reads and writes take turns, in the order asked for.
 */
export function storeRecords(kinds, { dispatch }, { device, listeners }) {
  const { storage } = device;
  let turn = Promise.resolve();

  function inTurn(work) {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  const write = (key, value) =>
    (value === undefined
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify(value))
    ).catch(() => dispatch(toastShown(i18next.t('deviceErrors.storage_full'))));

  async function read(key) {
    const [name, id] = key.split('/');
    const kind = kinds.find(({ slice }) => slice.name === name);
    if (!kind) return;
    const saved = JSON.parse(await storage.getItem(key));
    const value = saved !== null && kind.revive ? await kind.revive(saved, device) : saved;
    dispatch(recordRead({ name, id, value }));
  }

  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function move(from, to) {
    const text = await storage.getItem(from);
    if (text !== null) await storage.setItem(to, text);
    await storage.removeItem(from);
  }

  for (const { slice, records } of kinds) {
    const recordsIn = (state) => state[slice.name][records];
    listeners.startListening({
      predicate: (action, state, before) =>
        recordsIn(state) !== recordsIn(before) && !recordRead.match(action),
      effect(_action, { getState, getOriginalState }) {
        const [now, before] = [recordsIn(getState()), recordsIn(getOriginalState())];
        // An earlier turn may since have erased the record or set it aside.
        const toStore = (id) => (id in recordsIn(getState()) ? now[id] : undefined);
        for (const id of Object.keys({ ...before, ...now })) {
          if (now[id] !== before[id]) inTurn(() => write(keyOf(slice.name, id), toStore(id)));
        }
      },
    });
  }

  return {
    load: () => inTurn(async () => Promise.allSettled((await storage.getAllKeys()).map(read))),

    /** Stores the record that `make` gives, and only then puts it in its slice. */
    add: (name, id, make) =>
      inTurn(async () => {
        const value = await make();
        await write(keyOf(name, id), value);
        dispatch(recordRead({ name, id, value }));
      }),

    /** Takes every record out of the slices, and keeps it until its author is back. */
    setAside: (agentId) =>
      inTurn(async () => {
        for (const { slice } of kinds) {
          for (const key of await keysUnder(keyOf(slice.name, ''))) {
            await move(key, asideFor(agentId) + key);
            await read(key);
          }
        }
      }),

    bringBack: (agentId) =>
      inTurn(async () => {
        for (const asideKey of await keysUnder(asideFor(agentId))) {
          const key = asideKey.slice(asideFor(agentId).length);
          await move(asideKey, key);
          await read(key);
        }
      }).catch(() => {}),

    /** Deletes what was set aside, with its files: for one agent, or without an id for all. */
    forget: (agentId) =>
      inTurn(async () => {
        for (const key of await keysUnder(agentId ? asideFor(agentId) : ASIDE)) {
          await storage.removeItem(key);
          await device.unsentFiles.remove(key.split('/').at(-1));
        }
      }).catch(() => {}),

    /** Deletes every agent's records that hold one of the ids. */
    removeAbout: (ids) =>
      inTurn(async () => {
        const prefixes = [ASIDE, ...kinds.map(({ slice }) => keyOf(slice.name, ''))];
        for (const key of (await Promise.all(prefixes.map(keysUnder))).flat()) {
          if (!mentionsAny(key + (await storage.getItem(key)), ids)) continue;
          await storage.removeItem(key);
          await device.unsentFiles.remove(key.split('/').at(-1));
          await read(key);
        }
      }),

    flush: () => turn,
    stop: device.onOtherTabWrite((key) => inTurn(() => read(key))),
  };
}
