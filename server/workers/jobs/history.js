import { dueHistories, readHistoryPage } from '../../services/inbound/history.js';
import { workPerAccount } from '../perAccount.js';

export default function history(context) {
  return workPerAccount(context, {
    name: 'histories',
    everyMs: 500,
    places: 1,
    due: (busy, limit) => dueHistories(context, busy, limit),
    work: (due, signal) => readHistoryPage(context, due, signal),
  });
}
