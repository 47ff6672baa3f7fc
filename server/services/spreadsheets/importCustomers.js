import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { phoneForms } from '../../../rules/phoneForms.js';
import { importOptions, MAX_IMPORT_BYTES } from '../../../rules/spreadsheets.js';
import { invalid, parse } from '../../core/errors.js';
import { saveCustomer } from '../customers/updates.js';
import { administratorTransaction, requireAdministrator } from '../shared/actors.js';
import { inThread } from './inThread.js';

// One transaction, and one event. Webhooks wait for at most one batch.
const BATCH = 500;
const PREVIEW = 5;

// SQLite keeps no queue between processes: a server gets its turn only if it looks during a gap.
// It looks every 25 ms at most, then every 50 once it has waited 128, and every 100 from 228.
const gapAfter = (heldMs) => (heldMs < 128 ? 25 : heldMs < 228 ? 50 : 100) + 2;

/** What a row can give a stored customer: only what they lack. */
const fillsFor = (customer, { name, address, notes }) => ({
  ...(name && customer.namedBy === 'placeholder' && { name, namedBy: 'agent' }),
  ...(address && !customer.address && { address }),
  ...(notes && !customer.notes && { notes }),
});

/**
 * Sorts rows into those to add, stored customers to fill, and those refused. `pending` holds the
 * customers, by phone, that earlier rows have added but that are not stored yet.
 */
async function plan({ customers }, rows, pending) {
  const stored = await customers.withAny({
    ids: rows.flatMap(({ id }) => id ?? []),
    phones: rows.flatMap(({ phoneE164 }) => (phoneE164 ? phoneForms(phoneE164) : [])),
  });
  const byKey = new Map(stored.flatMap((one) => [one.id, one.phoneE164].map((key) => [key, one])));
  const outcome = { toAdd: [], toFill: new Map(), existing: 0, refused: [], doubtful: [] };

  for (const { row, id, refused, doubt, ...fields } of rows) {
    const forms = fields.phoneE164 ? phoneForms(fields.phoneE164) : [];
    // Whoever has no number is known by the id that an export gave.
    // So is someone erased since that export, whom it must not bring back.
    const keys = forms.length > 0 && !byKey.get(id)?.erasedAt ? forms : [id];
    const known = keys.map((key) => byKey.get(key)).find(Boolean);
    const earlier = forms.map((form) => pending.get(form)).find(Boolean);
    const isOnlyUnnamed = ['name_required', 'row_phone_missing'].includes(refused?.code);
    if (refused && !(isOnlyUnnamed && (known || earlier))) {
      outcome.refused.push({ row, ...refused });
    } else if (known?.erasedAt) {
      outcome.existing += 1;
    } else if (known) {
      outcome.existing += 1;
      const fills = { ...fillsFor(known, fields), ...outcome.toFill.get(known) };
      if (Object.keys(fills).length > 0) outcome.toFill.set(known, fills);
    } else if (earlier) {
      outcome.existing += 1;
      Object.assign(earlier, fillsFor(earlier, fields));
    } else {
      pending.set(fields.phoneE164, fields);
      outcome.toAdd.push(fields);
      if (doubt) outcome.doubtful.push({ row, ...doubt });
    }
  }
  return outcome;
}

async function storeBatch(tx, rows, usual) {
  const outcome = await plan(tx, rows, new Map());
  const { toAdd, toFill } = outcome;
  await tx.customers.addAll(toAdd.map((fields) => ({ ...usual, ...fields })));
  for (const [customer, fills] of toFill) {
    // A new name shows in the Inbox, whose rows must be told.
    await (fills.name ? saveCustomer(tx, customer, fills) : tx.customers.update(customer, fills));
  }
  if (toAdd.length + toFill.size > 0)
    tx.events.add('customer.imported', { added: toAdd.length, filled: toFill.size });
  return outcome;
}

/**
 * Adds the customers in a CSV or `.xlsx` file's `bytes`. A known number is never added again, so an
 * import that was cut short is finished by running it once more. A `dryRun` stores nothing.
 */
export async function importCustomers(context, actor, { bytes, ...options }) {
  requireAdministrator(actor);
  const { store } = context;
  const { dryRun, source } = parse(importOptions, options);
  if (bytes.length > MAX_IMPORT_BYTES)
    throw invalid('sheet_too_large', { limit: MAX_IMPORT_BYTES / 2 ** 20 });
  const { country } = await store.read(actor.orgId).organization.get();

  const usual = { namedBy: 'agent', source, createdBy: actor.id };
  const result = { added: 0, existing: 0, refused: [], doubtful: [], preview: [] };
  const wouldAdd = new Map();

  async function take(batch) {
    const startedAt = performance.now();
    const { toAdd, existing, refused, doubtful } = await (dryRun
      ? plan(store.read(actor.orgId), batch, wouldAdd)
      : administratorTransaction(context, actor, (tx) => storeBatch(tx, batch, usual)));
    result.added += toAdd.length;
    result.existing += existing;
    result.refused.push(...refused);
    result.doubtful.push(...doubtful);
    for (const { name, phoneE164, address, notes } of toAdd.slice(
      0,
      PREVIEW - result.preview.length,
    ))
      result.preview.push({ name, phoneE164, address, notes });
    const gapMs = gapAfter(performance.now() - startedAt);
    await (actor.isCommandLine && !dryRun ? sleep(gapMs) : nextTurn());
  }
  const columns = await inThread('readCustomers', { bytes, country, batchSize: BATCH }, take);

  if (!dryRun) {
    const counts = {
      added: result.added,
      existing: result.existing,
      refused: result.refused.length,
    };
    await store.transaction(actor.orgId, ({ audit }) =>
      audit.add('customer.imported', actor.id, counts),
    );
  }
  return { ...result, columns };
}
