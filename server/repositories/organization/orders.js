import { fromCents } from '../../../rules/money.js';
import { customerRecords } from '../customerRecords.js';
import { isoTime } from '../rows.js';

const view = (order) => ({
  conversationId: order.conversationId,
  source: order.source,
  items: JSON.parse(order.items),
  total: fromCents(order.totalCents),
  points: order.points,
  deliveryNote: order.deliveryNote || null,
  status: order.status,
  createdBy: order.createdBy,
  cancelledAt: isoTime(order.cancelledAt),
  cancelledBy: order.cancelledBy,
});

export default function orders(scope) {
  return customerRecords(scope, 'orders', { view });
}
