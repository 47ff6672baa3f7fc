import { dropSpentRows, endLapsedSignIns } from '../../services/auth/cleanup.js';
import { repeat } from '../repeat.js';

export default function signIns(context) {
  return [
    repeat(context, { name: 'sign-in expiry', everyMs: 1000 }, () => endLapsedSignIns(context)),
    repeat(context, { name: 'sign-in clean-up', everyMs: 300_000 }, () => dropSpentRows(context)),
  ];
}
