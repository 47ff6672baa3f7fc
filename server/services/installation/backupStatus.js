const FACT = 'backupStatus';

const read = async (facts) => JSON.parse((await facts.get(FACT)) ?? '{}');

/**
 * `isScheduled` tells whether the server backs itself up. `lastGood` is `{madeAt, file, bytes}` of
 * the newest backup that was read back whole, by schedule or by hand, and `lastFailure` is
 * `{failedAt, reason}` of a scheduled one that has failed since. Either may be null.
 */
export async function backupStatus({ store, settings }) {
  const { lastGood = null, lastFailure = null } = await read(store.installation().facts);
  return { isScheduled: Boolean(settings.backupDir), lastGood, lastFailure };
}

export const recordBackupStatus = ({ store }, changes) =>
  store.installationTransaction(async ({ facts }) =>
    facts.set(FACT, JSON.stringify({ ...(await read(facts)), ...changes })),
  );

/**
 * Takes the turn at a scheduled backup that is due, and gives the time. The next is put off before
 * this one starts, so that one which kills the process is not made again at every start.
 */
export async function claimBackup({ store }, { forMs, longestMs }) {
  const isDue = ({ nextAt = 0 }, now) => nextAt <= now || nextAt > now + longestMs + forMs;
  const seen = store.installation();
  if (!isDue(await read(seen.facts), seen.now)) return null;

  return store.installationTransaction(async ({ facts, now }) => {
    const status = await read(facts);
    if (!isDue(status, now)) return null;
    await facts.set(FACT, JSON.stringify({ ...status, nextAt: now + forMs }));
    return now;
  });
}
