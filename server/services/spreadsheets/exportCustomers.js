import { exportOptions } from '../../../rules/spreadsheets.js';
import { parse } from '../../core/errors.js';
import { requireRecentPassword } from '../shared/actors.js';
import { allPages } from './allPages.js';
import { writeSheet } from './writeSheet.js';

const column = (title, field, width) => ({ title, width, valueOf: (customer) => customer[field] });

// The import knows each of these headers.
const columns = [
  column('Name', 'name', 28),
  column('Phone', 'phoneE164', 18),
  column('Address', 'address', 48),
  column('Notes', 'notes', 36),
  column('Source', 'source', 14),
  column('ID', 'id', 38),
];

/** Every customer, by name, as `{name, mimeType, bytes, count}`. */
export async function exportCustomers(context, actor, options) {
  requireRecentPassword(context, actor);
  const { store } = context;
  const { format } = parse(exportOptions, options);
  const records = await allPages(store.read(actor.orgId).customers, {});
  const file = await writeSheet({ name: 'customers', format, columns, records });
  const count = records.length;
  await store.transaction(actor.orgId, ({ audit }) =>
    audit.add('customer.exported', actor.id, { count, format }),
  );
  return { ...file, count };
}
