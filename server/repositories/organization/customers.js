import { searchableText } from '../../../rules/search.js';
import { isoTime, newId, updateVersioned } from '../rows.js';

export default function customers(scope) {
  const { db, orgId, now } = scope;
  const all = () => db.selectFrom('customers').selectAll().where('orgId', '=', orgId);

  return {
    get: (id) => all().where('id', '=', id).executeTakeFirst(),
    byPhone: (phoneE164) => all().where('phoneE164', '=', phoneE164).executeTakeFirst(),

    add: (customer) =>
      db
        .insertInto('customers')
        .values({
          ...customer,
          id: newId(),
          orgId,
          searchText: searchableText(customer),
          createdAt: now,
          updatedAt: now,
          version: 1,
        })
        .returningAll()
        .executeTakeFirst(),

    update: (customer, changes) =>
      updateVersioned(scope, 'customers', customer, {
        ...changes,
        searchText: searchableText({ ...customer, ...changes }),
        updatedAt: now,
      }),

    remove: (id) =>
      db.deleteFrom('customers').where('orgId', '=', orgId).where('id', '=', id).execute(),

    view: (customer) => ({
      id: customer.id,
      orgId: customer.orgId,
      name: customer.name,
      phoneE164: customer.phoneE164,
      source: customer.source,
      createdBy: customer.createdBy,
      createdAt: isoTime(customer.createdAt),
      updatedAt: isoTime(customer.updatedAt),
      version: customer.version,
    }),
  };
}
