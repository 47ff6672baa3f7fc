import {
  deliver,
  dueDeliveries,
  failAbandonedDeliveries,
} from '../../services/outbound/delivery.js';
import { workPerAccount } from '../perAccount.js';
import { repeat } from '../repeat.js';

export default function delivery(context) {
  const sending = workPerAccount(context, {
    name: 'deliveries',
    everyMs: 250,
    places: 16,
    due: (busy, limit) => dueDeliveries(context, busy, limit),
    work: (due) => deliver(context, due),
  });
  const sweeping = repeat(context, { name: 'delivery sweep', everyMs: 1000 }, () =>
    failAbandonedDeliveries(context),
  );
  return [sending, sweeping];
}
