import { setMaxListeners } from 'node:events';
import { dueHistories, readHistoryPage } from '../../services/inbound/history.js';
import { workPerAccount } from '../perAccount.js';

export default function history(context) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const reading = workPerAccount(context, {
    name: 'histories',
    everyMs: 500,
    places: 1,
    due: (busy, limit) => dueHistories(context, busy, limit),
    work: (due) => readHistoryPage(context, due, stopping.signal),
  });

  return {
    stop() {
      stopping.abort();
      return reading.stop();
    },
  };
}
