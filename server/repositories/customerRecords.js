import { pageOf } from './paging.js';
import { isoTime, newId, updateVersioned } from './rows.js';

/**
 * What deals, tasks and orders share: each belongs to a customer, whose name comes with it.
 * Lists are sorted by the time in `sortedBy`; `view` gives the fields that are the table's own.
 * `narrow(query, filters)` applies the table's own filters, and gives `[query, the other filters]`.
 */
export function customerRecords(scope, table, definition) {
  const { sortedBy = 'createdAt', view, narrow = (...asGiven) => asGiven } = definition;
  const { db, orgId, now } = scope;
  const all = () =>
    db
      .selectFrom(table)
      .innerJoin('customers', 'customers.id', `${table}.customerId`)
      .selectAll(table)
      .select('customers.name as customerName')
      .where(`${table}.orgId`, '=', orgId);

  /** Each filter that `narrow` leaves must equal its column. */
  function filtered(filters, rows = all()) {
    const [query, equal] = narrow(rows, filters);
    return Object.entries(equal)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'boolean' ? Number(value) : value])
      .reduce((narrowed, [name, value]) => narrowed.where(`${table}.${name}`, '=', value), query);
  }

  return {
    filtered,

    get: (id) => all().where(`${table}.id`, '=', id).executeTakeFirst(),

    ofCustomer: (customerId) => all().where('customerId', '=', customerId).execute(),

    page({ limit, cursor, order = definition.order, ...filters }) {
      const by = { [`${table}.${sortedBy}`]: Number, [`${table}.id`]: String };
      return pageOf(filtered(filters), { by, order, limit, cursor });
    },

    async add(customer, fields) {
      const row = await db
        .insertInto(table)
        .values({
          ...fields,
          id: newId(),
          orgId,
          customerId: customer.id,
          createdAt: now,
          version: 1,
        })
        .returningAll()
        .executeTakeFirst();
      return { ...row, customerName: customer.name };
    },

    update: (row, changes) => updateVersioned(scope, table, row, changes),

    async moveAll(fromId, customer) {
      const rows = await db
        .updateTable(table)
        .set((eb) => ({ customerId: customer.id, version: eb('version', '+', 1) }))
        .where('orgId', '=', orgId)
        .where('customerId', '=', fromId)
        .returningAll()
        .execute();
      return rows.map((row) => ({ ...row, customerName: customer.name }));
    },

    view: (row) => ({
      id: row.id,
      orgId: row.orgId,
      customerId: row.customerId,
      customer: { id: row.customerId, name: row.customerName },
      ...view(row),
      createdAt: isoTime(row.createdAt),
      version: row.version,
    }),
  };
}
