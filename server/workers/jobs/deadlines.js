import { fixImpossibleDeadlines } from '../../services/installation/deadlines.js';
import { repeat } from '../repeat.js';

export default function deadlines(context) {
  return repeat(context, { name: 'deadline check', everyMs: 2000 }, () =>
    fixImpossibleDeadlines(context),
  );
}
