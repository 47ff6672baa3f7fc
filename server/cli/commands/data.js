import { SetupError } from '../../core/errors.js';
import { adminCommand, administer } from '../admin.js';
import { askSecret } from '../asking.js';

async function passphrase({ twice }) {
  if (process.env.BACKUP_PASSPHRASE) return process.env.BACKUP_PASSPHRASE;
  if (!process.stdin.isTTY)
    throw new SetupError('Set BACKUP_PASSPHRASE, or run this in a terminal');

  const typed = await askSecret('Passphrase:');
  if (twice && (await askSecret('The same again:')) !== typed) {
    throw new SetupError('The two passphrases differ; nothing was saved');
  }
  return typed;
}

const backups = () => import('../../services/installation/backups.js');

export default function dataCommands(program) {
  adminCommand(
    program,
    'backup <file>',
    'Save the database, media and key to an encrypted file',
    'backup lotus.age',
  ).action(
    administer(
      async (context, file) =>
        (await backups()).backUp(context, file, await passphrase({ twice: true })),
      ({ file, rows, files, missingFiles }) =>
        `Saved ${rows} rows and ${files} media files to ${file}` +
        (missingFiles > 0 ? `, but DATA_DIR lacks ${missingFiles} more that the data names` : ''),
    ),
  );

  adminCommand(
    program,
    'restore <file>',
    'Fill an empty installation from a backup',
    'restore lotus.age',
  ).action(
    administer(
      async (context, file) =>
        (await backups()).restore(context, file, await passphrase({ twice: false })),
      ({ rows, files }) =>
        `Restored ${rows} rows and ${files} media files. Every agent must sign in again.`,
      { exclusive: true, isTarget: true },
    ),
  );

  adminCommand(
    program,
    'move-to-postgres',
    "Move DATA_DIR's SQLite database into the empty database at DATABASE_URL",
    'move-to-postgres',
  ).action(
    administer(
      async (context) =>
        (await import('../../services/installation/moveToPostgres.js')).moveToPostgres(context),
      () => 'Moved. Serve with the same DATABASE_URL and SECRET_KEY; media stays in DATA_DIR.',
      { exclusive: true, isTarget: true },
    ),
  );
}
