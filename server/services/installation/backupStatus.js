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
