import { readKey } from '../../core/dataFolder.js';
import { SetupError } from '../../core/errors.js';
import { requireData } from './backups.js';
import { openContext } from './context.js';
import { changeSecretKey } from './keys.js';

/** Copies the data folder's SQLite database into the empty PostgreSQL one. Sign-ins carry over. */
export async function moveToPostgres({ store, settings }) {
  if (!settings.databaseUrl) throw new SetupError('Set DATABASE_URL and SECRET_KEY for the target');
  // Without a key file, SECRET_KEY is the key that the data has had all along.
  const secretKey = readKey(settings.dataDir) ?? settings.secretKey;
  const source = await openContext(
    { ...settings, databaseUrl: undefined, secretKey },
    { exclusive: true },
  );

  try {
    await requireData(source);
    await source.store.dump((contents) =>
      store.load(contents, (tx) => changeSecretKey(tx, secretKey, settings.secretKey)),
    );
    // Serving the old copy by mistake would send its pending replies a second time.
    await source.store.installationTransaction(({ facts }) => facts.set('movedToPostgres', 'yes'));
  } finally {
    await source.close();
  }
  return { organizations: (await store.installation().organizations.cursors()).length };
}
