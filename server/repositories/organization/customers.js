import { phoneForms } from '../../../rules/phoneForms.js';
import { searchableText } from '../../../rules/search.js';
import { firstCodePoints } from '../../../rules/text.js';
import { deferredWrite, groupedInsert } from '../../db/groupedWrites.js';
import { customersPage } from '../customersPage.js';
import { filledIn, fromJson, isoTime, newId, rowWhere, updateVersioned } from '../rows.js';

const BLANK = {
  id: null,
  orgId: null,
  name: null,
  namedBy: null,
  phoneE164: null,
  source: null,
  address: null,
  notes: null,
  aliases: null,
  searchText: null,
  createdBy: null,
  createdAt: null,
  updatedAt: null,
  erasedAt: null,
  version: 1,
};

const insert = groupedInsert('customers');

const changeCount = deferredWrite('organizations', (db, { orgId, delta }) =>
  db
    .updateTable('organizations')
    .set((eb) => ({ customerCount: eb('customerCount', '+', delta) }))
    .where('id', '=', orgId),
);

// PostgreSQL indexes at most 2,700 bytes, which the names of many merged records could pass.
const MAX_SEARCH_TEXT = 600;

/** A customer is also found by the names and numbers of the records merged into them. */
function searchTextOf(customer, country) {
  const people = [customer, ...(fromJson(customer.aliases ?? null) ?? [])];
  return firstCodePoints(
    people.map((person) => searchableText(person, country)).join(' '),
    MAX_SEARCH_TEXT,
  );
}

export default function customers(scope) {
  const { db, orgId, now } = scope;
  const all = () => db.selectFrom('customers').selectAll().where('orgId', '=', orgId);
  const byId = (id) => all().where('id', '=', id).executeTakeFirst();
  const survivorOf = (id) => db.selectFrom('mergedCustomers').select('intoId').where('id', '=', id);
  const addToCount = (delta) => changeCount(db, { orgId, delta });

  // Only a number needs the country, which costs a query.
  const countryFor = async (...list) =>
    list.some(({ phoneE164, aliases }) => phoneE164 || aliases)
      ? (await scope.organization.settings()).country
      : undefined;

  const asNew = (customer, country) => ({
    ...customer,
    id: newId(),
    orgId,
    searchText: customer.searchText ?? searchTextOf(customer, country),
    createdAt: now,
    updatedAt: now,
    version: 1,
  });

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
      const row = filledIn(BLANK, asNew(customer, await countryFor(customer)));
      await addToCount(1);
      await insert(db, row);
      return row;
    },

    async addAll(list) {
      if (list.length === 0) return;
      await addToCount(list.length);
      const country = await countryFor(...list);
      const rows = list.map((customer) => asNew(customer, country));
      // SQLite's search index writes a segment for every row that is out of the alphabet's order.
      rows.sort((a, b) => (a.searchText > b.searchText) - (a.searchText < b.searchText));
      await db.insertInto('customers').values(rows).execute();
    },

    /** Those who have one of these ids or numbers. */
    async withAny({ ids, phones }) {
      const having = (column, values) =>
        values.length > 0 ? all().where(column, 'in', values).execute() : [];
      return [...(await having('id', ids)), ...(await having('phoneE164', phones))];
    },

    update: async (customer, changes) =>
      updateVersioned(scope, 'customers', customer, {
        ...changes,
        searchText: searchTextOf({ ...customer, ...changes }, await countryFor(customer, changes)),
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
      address: customer.address,
      notes: customer.notes,
      aliases: fromJson(customer.aliases) ?? [],
      erased: Boolean(customer.erasedAt),
      createdBy: customer.createdBy,
      createdAt: isoTime(customer.createdAt),
      updatedAt: isoTime(customer.updatedAt),
      version: customer.version,
    }),
  };
}
