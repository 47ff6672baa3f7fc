import quickselect from 'quickselect';
import { fromCents } from '../../../rules/cents.js';
import { NO_WAIT } from './entries.js';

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

  #makeRoom(count) {
    if (this.#answers + count <= this.#seconds.length) return;
    const larger = new Uint32Array((this.#answers + count) * 2);
    larger.set(this.#seconds);
    this.#seconds = larger;
  }

  /** A new chat or a reply. */
  addEntry(isReply, seconds) {
    if (isReply) this.replies += 1;
    else this.newChats += 1;
    if (seconds === NO_WAIT) return;
    if (this.#answers === this.#seconds.length) this.#makeRoom(1);
    this.#seconds[this.#answers++] = seconds;
  }

  /** Adds another tally's chats and replies. */
  absorb(other) {
    this.newChats += other.newChats;
    this.replies += other.replies;
    this.#makeRoom(other.#answers);
    this.#seconds.set(other.#seconds.subarray(0, other.#answers), this.#answers);
    this.#answers += other.#answers;
  }

  addOrder(cents) {
    this.orders += 1;
    this.cents += cents;
  }

  figures(answerWithinMinutes) {
    const count = this.#answers;
    const seconds = this.#seconds.subarray(0, count);
    // Asked in rising order, so that each search leaves the next less to look through.
    let from = 0;
    function ranked(rank) {
      quickselect(seconds, rank, from);
      from = rank;
      return seconds[rank];
    }
    let inTime = 0;
    for (let at = 0; at < count; at += 1) if (seconds[at] <= answerWithinMinutes * 60) inTime += 1;
    return {
      newChats: this.newChats,
      replies: this.replies,
      answers: count,
      medianReplySeconds: count ? (ranked((count - 1) >> 1) + ranked(count >> 1)) / 2 : null,
      p90ReplySeconds: count ? ranked(Math.ceil((count * 9) / 10) - 1) : null,
      answeredInTime: answerWithinMinutes && share(inTime, count),
      orders: this.orders,
      sales: fromCents(String(this.cents)),
      conversion: share(this.chatsWithOrder, this.newChats),
    };
  }
}
