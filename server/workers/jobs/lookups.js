import { dueLookups, lookUp } from '../../services/inbound/downloads.js';
import { workPerAccount } from '../perAccount.js';

export default function lookups(context) {
  return workPerAccount(context, {
    name: 'lookups',
    everyMs: 500,
    // A live sale brings 25 photos a second, and each waits on the platform twice.
    places: 64,
    due: (busy, limit) => dueLookups(context, busy, limit),
    work: (due, signal) => lookUp(context, due, signal),
  });
}
