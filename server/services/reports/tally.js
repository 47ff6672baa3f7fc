import { fromCents } from '../../../rules/money.js';

const share = (part, whole) => (whole === 0 ? null : Math.round((part / whole) * 10_000) / 10_000);

/** The running sums of one line of a report: the team, an agent, a channel, a day or an hour. */
export class Tally {
  newChats = 0;
  replies = 0;
  orders = 0;
  cents = 0n;
  chatsWithOrder = 0;
  #seconds = new Uint32Array(16);
  #answers = 0;

  /** `seconds` is null for a reply that ended no wait. */
  addReply(seconds) {
    this.replies += 1;
    if (seconds === null) return;
    if (this.#answers === this.#seconds.length) {
      const larger = new Uint32Array(this.#answers * 2);
      larger.set(this.#seconds);
      this.#seconds = larger;
    }
    this.#seconds[this.#answers++] = seconds;
  }

  addOrder(cents) {
    this.orders += 1;
    this.cents += cents;
  }

  figures(answerWithinMinutes) {
    const count = this.#answers;
    const sorted = this.#seconds.subarray(0, count).sort();
    const firstLate = sorted.findIndex((seconds) => seconds > answerWithinMinutes * 60);
    return {
      newChats: this.newChats,
      replies: this.replies,
      answers: count,
      medianReplySeconds: count ? (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2 : null,
      p90ReplySeconds: count ? sorted[Math.ceil((count * 9) / 10) - 1] : null,
      answeredInTime: answerWithinMinutes && share(firstLate === -1 ? count : firstLate, count),
      orders: this.orders,
      sales: fromCents(String(this.cents)),
      conversion: share(this.chatsWithOrder, this.newChats),
    };
  }
}
