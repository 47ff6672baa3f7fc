import { dayIn } from '../../../rules/days.js';
import { itemLine } from '../../../rules/orders.js';
import { mayExportOrders } from '../../../rules/permissions.js';
import { showPhone } from '../../../rules/phone.js';
import { MAX_EXPORTED_ORDERS } from '../../../rules/spreadsheets.js';
import { forbidden, invalid } from '../../core/errors.js';
import { orderFilters } from '../orders/orderLists.js';
import { allPages } from './allPages.js';
import { writeSheet } from './writeSheet.js';

const WORDS = {
  en: {
    titles: [
      'Number',
      'Recipient',
      'Phone',
      'Address',
      'Items',
      'Amount',
      'Note',
      'Date',
      'Status',
    ],
    active: 'Active',
    cancelled: 'Cancelled',
  },
  vi: {
    titles: [
      'Số đơn',
      'Người nhận',
      'Điện thoại',
      'Địa chỉ',
      'Hàng',
      'Số tiền',
      'Ghi chú',
      'Ngày',
      'Trạng thái',
    ],
    active: 'Hiệu lực',
    cancelled: 'Đã hủy',
  },
};

function columnsFor({ country, timezone }, words, format) {
  // In a CSV file only its spaces keep Excel from taking a number for a quantity.
  const phone = (number) => {
    const shown = showPhone(number, country);
    return format === 'csv' ? shown : shown.replace(/[^\d+]/g, '');
  };
  return [
    { valueOf: ({ number }) => number, isNumber: true, width: 9 },
    { valueOf: ({ recipient }) => recipient.name, width: 26 },
    { valueOf: ({ recipient }) => recipient.phoneE164 && phone(recipient.phoneE164) },
    { valueOf: ({ recipient }) => recipient.address, width: 48 },
    { valueOf: ({ items }) => items.map(itemLine).join('; '), width: 40 },
    { valueOf: ({ total }) => Number(total), isNumber: true },
    { valueOf: ({ deliveryNote }) => deliveryNote, width: 30 },
    { valueOf: ({ createdAt }) => dayIn(createdAt, timezone), width: 12 },
    { valueOf: ({ status }) => words[status] },
  ].map((column, at) => ({ ...column, title: words.titles[at] }));
}

/** The orders that a list's filters show, oldest first, as a file for the courier. */
export async function exportOrders({ store }, lead, { format, language, ...query }) {
  if (!mayExportOrders(lead)) throw forbidden('leads_only');
  const scope = store.read(lead.orgId);
  const filters = await orderFilters(scope, query);
  const { active, cancelled } = await scope.orders.sums(filters);
  if (active.count + cancelled.count > MAX_EXPORTED_ORDERS)
    throw invalid('too_many_to_export', { limit: MAX_EXPORTED_ORDERS });

  const organization = await scope.organization.get();
  const records = (await allPages(scope.orders, filters)).reverse().map(scope.orders.view);
  const name = `orders-${query.to ?? dayIn(scope.now, organization.timezone)}`;
  const columns = columnsFor(organization, WORDS[language], format);
  const file = await writeSheet({ name, format, columns, records });
  await store.transaction(lead.orgId, ({ audit }) =>
    audit.add('order.exported', lead.id, { count: records.length, format }),
  );
  return file;
}
