import { sql } from 'kysely';
import { fromCents } from '../../../rules/cents.js';
import { searchableText } from '../../../rules/search.js';
import { customerRecords } from '../customerRecords.js';
import { orderSearch } from '../orderSearch.js';
import { isoTime } from '../rows.js';

const view = (order) => ({
  number: order.number,
  conversationId: order.conversationId,
  source: order.source,
  items: JSON.parse(order.items),
  total: fromCents(order.totalCents),
  points: order.points,
  recipient: {
    name: order.recipientName ?? order.customerName,
    phoneE164: order.recipientPhone,
    address: order.recipientAddress,
  },
  deliveryNote: order.deliveryNote || null,
  status: order.status,
  dispatchedAt: isoTime(order.dispatchedAt),
  createdBy: order.createdBy,
  cancelledAt: isoTime(order.cancelledAt),
  cancelledBy: order.cancelledBy,
});

export default function orders(scope) {
  const { db, orgId } = scope;

  const narrow = (query, { search, since, before, dispatched, upTo, ...equal }) => [
    query
      .$if(Boolean(search), (rows) => rows.where(search))
      .$if(since !== undefined, (rows) => rows.where('orders.createdAt', '>=', since))
      .$if(before !== undefined, (rows) => rows.where('orders.createdAt', '<', before))
      .$if(upTo !== undefined, (rows) => rows.where(sql`orders."number" + 0`, '<=', upTo))
      .$if(dispatched !== undefined, (rows) =>
        rows.where('dispatchedAt', dispatched ? 'is not' : 'is', null),
      ),
    equal,
  ];
  const records = customerRecords(scope, 'orders', { view, narrow });

  const withSearch = async ({ q, country, ...filters }) => ({
    ...filters,
    search: q?.trim() ? await orderSearch(scope, q, country) : undefined,
  });

  return {
    ...records,

    page: async (filters) => records.page(await withSearch(filters)),

    async add(customer, fields) {
      const order = await records.add(customer, fields);
      await scope.orderTotals.follow(null, order);
      return order;
    },

    /** `order` must be the row as it stands, since the totals move from it. */
    async update(order, changes) {
      const changed = await records.update(order, changes);
      await scope.orderTotals.follow(order, changed);
      return changed;
    },

    /** Under the organization's lock, so numbers have no gaps and none is given twice. */
    async nextNumber() {
      const { last } = await db
        .selectFrom('orders')
        .select(({ fn }) => fn.max('number').as('last'))
        .where('orgId', '=', orgId)
        .executeTakeFirst();
      return Number(last ?? 0) + 1;
    },

    /** The columns that hold a recipient. */
    recipientColumns: ({ name, phoneE164, address }, country) => ({
      recipientName: name,
      recipientPhone: phoneE164,
      recipientAddress: address,
      searchText: searchableText({ name, phoneE164 }, country),
    }),

    /** The `count` and `total` of the orders that `filters` let through, by status. */
    async sums(filters) {
      const wanted = await withSearch(filters);
      const counted =
        scope.orderTotals.matching(wanted)?.select(sql`sum(orders)`.as('count')) ??
        records
          .filtered(wanted, db.selectFrom('orders').where('orgId', '=', orgId))
          .select(sql`count(*)`.as('count'));
      const rows = await counted
        .select('status')
        // As text, since a sum can be past what a JavaScript number holds exactly.
        .select(sql`cast(sum("totalCents") as text)`.as('cents'))
        .groupBy('status')
        .execute();
      const of = (status) => {
        const { count = 0, cents = 0 } = rows.find((row) => row.status === status) ?? {};
        return { count: Number(count), total: fromCents(cents) };
      };
      return { active: of('active'), cancelled: of('cancelled') };
    },

    /** The customer's last order that has an address. */
    lastAddressed: (customerId) =>
      records
        .filtered({ customerId, status: 'active' })
        .where('recipientAddress', 'is not', null)
        .orderBy('orders.createdAt', 'desc')
        .orderBy('orders.id', 'desc')
        .limit(1)
        .executeTakeFirst(),
  };
}
