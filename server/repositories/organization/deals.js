import { fromCents } from '../../../rules/money.js';
import { customerRecords } from '../customerRecords.js';

const view = (deal) => ({
  title: deal.title,
  amount: fromCents(deal.amountCents),
  stage: deal.stage,
  expectedClose: deal.expectedClose,
  ownerId: deal.ownerId,
});

export default function deals(scope) {
  return customerRecords(scope, 'deals', { view });
}
