import { searchableText } from '../../../rules/search.js';

const BATCH = 1000;

async function rewrite(db, id, searchText) {
  const chats = db.selectFrom('conversations').select('id').where('customerId', '=', id);
  await db.updateTable('customers').set({ searchText }).where('id', '=', id).execute();
  for (const table of ['conversations', 'labelled'])
    await db.updateTable(table).set({ searchText }).where('id', 'in', chats).execute();
}

/** Ð is now d, a foreign number has no local form, and a name's words may be run together. */
export async function up({ db, searchIndex }) {
  await searchIndex.rebuild(db);
  for (let after = ''; ;) {
    const customers = await db
      .selectFrom('customers')
      .innerJoin('organizations', 'organizations.id', 'orgId')
      .select(['customers.id', 'customers.name', 'phoneE164', 'searchText', 'country'])
      .where('customers.id', '>', after)
      .orderBy('customers.id')
      .limit(BATCH)
      .execute();
    if (customers.length === 0) return;

    for (const customer of customers) {
      const searchText = searchableText(customer, customer.country);
      if (searchText !== customer.searchText) await rewrite(db, customer.id, searchText);
    }
    after = customers.at(-1).id;
  }
}
