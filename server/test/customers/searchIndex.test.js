import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchesSearch, searchTerms } from '../../../rules/search.js';
import { openShop } from '../support/index.js';

const word = fc.string({
  unit: fc.constantFrom(...'anĐặg1%_"*-สีខា😀'),
  minLength: 1,
  maxLength: 5,
});
const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((list) => list.join(' '));

async function shelf() {
  const { server, organization } = await openShop();
  const change = (work) =>
    server.context.store.transaction(organization.id, ({ customers }) => work(customers));
  const add = (names) =>
    change(async (customers) => {
      const added = [];
      for (const name of names)
        added.push(
          await customers.add({ name, namedBy: 'agent', phoneE164: null, source: 'walk_in' }),
        );
      return added;
    });
  const search = async (q) =>
    (await change((customers) => customers.page({ q, limit: 2000 }))).items;
  return { change, add, search };
}

test('the index finds just what the rule finds, after renames and deletions too', async () => {
  const { change, add, search } = await shelf();
  const [renamed, deleted, kept] = [
    await add(fc.sample(words, { seed: 1, numRuns: 30 })),
    await add(fc.sample(words, { seed: 2, numRuns: 30 })),
    await add(fc.sample(words, { seed: 3, numRuns: 100 })),
  ];
  await change(async (customers) => {
    for (const customer of renamed)
      kept.push(await customers.update(customer, { name: [...customer.name].reverse().join('') }));
    for (const { id } of deleted) await customers.remove(id);
  });
  const idsOf = (customers) => customers.map(({ id }) => id).sort();

  await fc.assert(
    fc.asyncProperty(fc.oneof(word, words), async (typed) => {
      const expected = kept.filter((customer) => matchesSearch(customer, searchTerms(typed)));
      expect(idsOf(await search(typed))).toEqual(idsOf(expected));
    }),
    { seed: 4, numRuns: 200 },
  );
});

const common = fc
  .tuple(
    fc.constantFrom('An', 'A', 'Anh', 'Lê', 'Nguyễn', 'Nguyễn', 'สมชาย', '王', '😀', '\u1fff'),
    fc.constantFrom('Hương', 'Hương', 'Huong', 'Huot', 'Lan', 'Nguyễn'),
  )
  .map((parts) => parts.join(' '));

test('names too common to sort are found whole and in order, page after page', async () => {
  const { change, add, search } = await shelf();
  await add(fc.sample(common, { seed: 5, numRuns: 600, unbiased: true }));
  const everyone = await search('');

  for (const q of ['n', 'nguyen', 'สมชาย', '王', '😀', 'huong', 'nguyen huong', 'nguyen huot']) {
    const found = [];
    for (let cursor; cursor !== null;) {
      const page = await change((customers) => customers.page({ q, cursor, limit: 35 }));
      found.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(found).toEqual(everyone.filter((customer) => matchesSearch(customer, searchTerms(q))));
  }
});
