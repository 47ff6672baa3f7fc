// Apart from `money.js`, whose forms' library would slow the start of a report's thread.
import Big from 'big.js';

export const fromCents = (cents) => Big(cents).div(100).toFixed(2);
