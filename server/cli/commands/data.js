import { SetupError } from '../../core/errors.js';
import { adminCommand, administer } from '../admin.js';
import { askSecret } from '../asking.js';
import { asTable } from '../table.js';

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

const timeOf = (madeAt) => `${madeAt.slice(0, 19).replace('T', ' ')} UTC`;

const contentsOf = ({ rows, messages, files }) =>
  `${rows} rows (${messages} messages) and ${files} media files`;

const lackOf = ({ missingFiles }) =>
  missingFiles > 0
    ? `\nIt lacks ${missingFiles} media files that the data names and DATA_DIR did not have; was DATA_DIR right?`
    : '';

const backUp = administer(
  async (context, file, { replace }) =>
    (await import('../../services/installation/backups.js')).backUp(
      context,
      file,
      await passphrase({ twice: true }),
      { replace },
    ),
  (saved) => `Saved ${contentsOf(saved)} to ${saved.file}, and read it back${lackOf(saved)}`,
);

/** Opens no data, so that a backup can be checked on the machine that keeps it. */
async function verify(file, { json }) {
  const { verifyBackup } = await import('../../services/installation/backupContents.js');
  const read = await verifyBackup(file, await passphrase({ twice: false }));
  const sound = `${file} is sound. It was made at ${timeOf(read.madeAt)}, of ${read.organizations.join(', ')}: ${contentsOf(read)}`;
  console.log(json ? JSON.stringify(read, null, 2) : sound + lackOf(read));
}

const describeRestore = ({ madeAt, rows, files, canSignIn }) =>
  [
    `Restored ${rows} rows and ${files} media files as they were at ${timeOf(madeAt)}.`,
    'Every agent must sign in again. These can, with their password of that time:',
    asTable(
      ['ORGANIZATION', 'E-MAIL', 'NAME', 'ROLE'],
      canSignIn.map(({ orgCode, email, displayName, role }) => [orgCode, email, displayName, role]),
    ),
    'Before serving, run "agent disable ORG EMAIL" for anyone who has left since.',
  ].join('\n');

export default function dataCommands(program) {
  adminCommand(
    program,
    'backup <file>',
    'Save the database, media and key to an encrypted file',
    'backup lotus.age',
  )
    .option('--replace', 'take the place of a backup that holds more than this one will')
    .option('--verify', 'write nothing: read the backup to its end and say what it holds')
    .action((file, options, command) => (options.verify ? verify : backUp)(file, options, command));

  adminCommand(
    program,
    'restore <file>',
    'Fill an empty installation from a backup',
    'restore lotus.age',
  ).action(
    administer(
      async (context, file) =>
        (await import('../../services/installation/restore.js')).restore(
          context,
          file,
          await passphrase({ twice: false }),
        ),
      describeRestore,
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
