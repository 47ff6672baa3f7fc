import { readFile, stat, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { contactSources } from '../../../rules/customers.js';
import { MAX_IMPORT_BYTES, sheetTypes } from '../../../rules/spreadsheets.js';
import { invalid, SetupError } from '../../core/errors.js';
import { eraseCustomer } from '../../services/erasure/eraseCustomer.js';
import { exportCustomers } from '../../services/spreadsheets/exportCustomers.js';
import { importCustomers } from '../../services/spreadsheets/importCustomers.js';
import { adminCommand, inOrganization } from '../admin.js';

const cannot = (verb, file) => (error) => {
  throw new SetupError(`Cannot ${verb} ${file}: ${error.message}`);
};

async function importFile(context, actor, file, { dryRun = false, source }) {
  if ((await stat(file).catch(cannot('read', file))).size > MAX_IMPORT_BYTES)
    throw invalid('sheet_too_large', { limit: MAX_IMPORT_BYTES / 2 ** 20 });
  const bytes = await readFile(file).catch(cannot('read', file));
  return { ...(await importCustomers(context, actor, { bytes, dryRun, source })), dryRun };
}

function describeImport({ added, existing, refused, doubtful, columns, dryRun }) {
  const used = columns.map(({ header, field }) => `${header} (${field ?? 'not used'})`);
  return [
    `Columns: ${used.join(', ')}`,
    ...refused.map(({ row, message }) => `Row ${row} refused: ${message}`),
    ...doubtful.map(({ row, message }) => `Row ${row} to check: ${message}`),
    `${dryRun ? 'Would add' : 'Added'} ${added}; ${existing} already known; ${refused.length} refused`,
  ].join('\n');
}

async function exportFile(context, actor, file) {
  const format = extname(file).slice(1).toLowerCase();
  if (!Object.hasOwn(sheetTypes, format))
    throw new SetupError(`End the file's name with .csv or .xlsx: ${file}`);
  const { bytes, count } = await exportCustomers(context, actor, { format });
  await writeFile(file, bytes, { mode: 0o600 }).catch(cannot('write', file));
  return { file, count };
}

function erase(context, actor, id, { confirm }) {
  if (confirm !== id) throw invalid('erase_unconfirmed');
  return eraseCustomer(context, actor, { id });
}

export default function customerCommands(program) {
  const customer = program.command('customer').description('Import, export and erase customers');

  adminCommand(
    customer,
    'import <org> <file>',
    'Add the customers in a CSV or .xlsx file; known numbers are only filled where empty',
    'customer import lotus customers.xlsx --dry-run',
  )
    .option('--dry-run', 'say what would happen, and store nothing')
    .option(
      '--source <source>',
      `how they made contact: ${contactSources.join(', ')}`,
      'phone_call',
    )
    .action(inOrganization(importFile, describeImport));

  adminCommand(
    customer,
    'export <org> <file>',
    "Write every customer to a CSV or .xlsx file, by the file's ending",
    'customer export lotus customers.xlsx',
  ).action(inOrganization(exportFile, ({ file, count }) => `Wrote ${count} customers to ${file}`));

  adminCommand(
    customer,
    'erase <org> <id>',
    'Forget a customer for good; their orders remain, without a name',
    'customer erase lotus ID --confirm ID',
  )
    .option('--confirm <id>', "the customer's id again")
    .action(inOrganization(erase, ({ id }) => `Erased the customer ${id}`));
}
