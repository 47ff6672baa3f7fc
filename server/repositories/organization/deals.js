import { fromCents } from '../../../rules/cents.js';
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
