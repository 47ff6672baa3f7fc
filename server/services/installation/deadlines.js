const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
// Between the clocks of processes that share a database.
const SKEW_MS = MINUTE;

/**
 * The furthest ahead that each stored time is ever set, for a job with up to `maxTries` tries. One
 * that is further goes back to now, or to `agoMs` before.
 */
const kinds = ({ platformTimeoutMs }) => [
  { table: 'deliveries', column: 'runAt', longestMs: 0, maxTries: 0 },
  { table: 'deliveries', column: 'runAt', longestMs: HOUR },
  { table: 'deliveries', column: 'queuedAt', longestMs: 0 },
  { table: 'deliveries', column: 'leasedUntil', longestMs: HOUR + 2 * platformTimeoutMs },
  { table: 'lookups', column: 'runAt', longestMs: 2 * MINUTE, maxTries: 5 },
  { table: 'lookups', column: 'runAt', longestMs: HOUR, maxTries: 8 },
  { table: 'lookups', column: 'runAt', longestMs: 12 * HOUR },
  { table: 'alerts', column: 'runAt', longestMs: HOUR },
  { table: 'channelAccounts', column: 'checkAt', longestMs: HOUR },
  { table: 'channelAccounts', column: 'historyDueAt', longestMs: HOUR },
  // These mark how far a job has come, so it would pass over whatever happens until then.
  { table: 'alertLinks', column: 'remindedUntil', longestMs: 0 },
  { table: 'organizations', column: 'awayReplyFrom', longestMs: 0 },
  { table: 'channelAccounts', column: 'connectedAt', longestMs: 0 },
  { table: 'channelAccounts', column: 'historyWantedAt', longestMs: 0 },
  // The readings made meanwhile asked for the future's messages, and found none.
  { table: 'channelAccounts', column: 'historyUntil', longestMs: 0, agoMs: 24 * HOUR },
  { table: 'connections', column: 'until', longestMs: MINUTE },
  { table: 'signInMisses', column: 'lastAt', longestMs: 0 },
];

/** A deadline further ahead than any is ever set comes from a clock that ran fast, so it is due. */
export async function fixImpossibleDeadlines({ store, settings, log }) {
  for (const { longestMs, ...place } of kinds(settings)) {
    const kind = { ...place, longestMs: longestMs + SKEW_MS };
    if (!(await store.installation().deadlines.hasTooFar(kind))) continue;
    log.warn({ table: kind.table }, 'the clock has gone back; work that was put off is due now');
    await store.installationTransaction(({ deadlines }) => deadlines.makeDue(kind));
  }
}
