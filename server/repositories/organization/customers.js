import { phoneForms } from '../../../rules/phoneForms.js';
import { searchableText } from '../../../rules/search.js';
import { writeCompiledOnce } from '../../db/compiledOnce.js';
import { customersPage } from '../customersPage.js';
import { insertRow, isoTime, newId, rowWhere, updateVersioned } from '../rows.js';

const changeCount = writeCompiledOnce((db, { orgId, delta }) =>
  db
    .updateTable('organizations')
    .set((eb) => ({ customerCount: eb('customerCount', '+', delta) }))
    .where('id', '=', orgId),
);

export default function customers(scope) {
  const { db, orgId, now } = scope;
  const all = () => db.selectFrom('customers').selectAll().where('orgId', '=', orgId);
  const byId = (id) => all().where('id', '=', id).executeTakeFirst();
  const survivorOf = (id) => db.selectFrom('mergedCustomers').select('intoId').where('id', '=', id);
  const addToCount = (delta) => changeCount(db, { orgId, delta });

  return {
    /** The id of a customer who was merged leads to the survivor. */
    get: async (id) => (await byId(id)) ?? byId(survivorOf(id)),
    /** Whoever has the number, or else its other form where WhatsApp writes it differently. */
    async byPhone(number) {
      for (const phoneE164 of phoneForms(number)) {
        const customer = await rowWhere(scope, 'customers', { phoneE164 });
        if (customer) return customer;
      }
      return undefined;
    },

    page: (query) => customersPage(scope, query),

    async add(customer) {
      await addToCount(1);
      return insertRow(scope, 'customers', {
        ...customer,
        id: newId(),
        searchText: searchableText(customer),
        createdAt: now,
        updatedAt: now,
        version: 1,
      });
    },

    update: (customer, changes) =>
      updateVersioned(scope, 'customers', customer, {
        ...changes,
        searchText: searchableText({ ...customer, ...changes }),
        updatedAt: now,
      }),

    async remove(id) {
      await db.deleteFrom('customers').where('orgId', '=', orgId).where('id', '=', id).execute();
      await addToCount(-1);
    },

    /** This id and those of the customers who were merged into it. */
    async idsOf(id) {
      const merged = db.selectFrom('mergedCustomers').select('id').where('intoId', '=', id);
      return [id, ...(await merged.execute()).map((row) => row.id)];
    },

    /** From now on `id`, and every id that led to it, leads to `intoId`. */
    async forward(id, intoId) {
      await db.updateTable('mergedCustomers').set({ intoId }).where('intoId', '=', id).execute();
      await db.insertInto('mergedCustomers').values({ id, orgId, intoId }).execute();
    },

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
