import { channels } from '../../channels/index.js';

/** The changes that have an account's past messages read, if its platform lists them. */
export const historyWanted = ({ kind, historyDueAt }, now) =>
  channels[kind].history ? { historyWantedAt: now, historyDueAt: historyDueAt ?? now } : {};

export const NO_HISTORY = {
  connectedAt: null,
  historyDueAt: null,
  historyUntil: null,
  historyRun: null,
  historyFailure: null,
};
