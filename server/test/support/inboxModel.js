/**
 * What a chat's row should say, worked out the slow way from everything that happened in it. It
 * knows no `seq`: each happening gets the next `tick`, and "seen" is the tick that somebody had reached.
 */
export function chatModel() {
  const asks = [];
  const replies = [];
  const standing = () => replies.filter(({ state }) => state === 'sent');
  let [tick, readTick, ownerTick] = [0, 0, 0];
  let [shelf, owner] = ['open', null];

  function reopen() {
    if (shelf !== 'spam') shelf = 'open';
  }

  function answer(reply) {
    replies.push(Object.assign(reply, { state: 'sent', tick: ++tick }));
    readTick = Math.max(readTick, reply.seen);
    return reply;
  }

  return {
    replies,
    now: () => tick,
    owner: () => owner,

    write(at) {
      asks.push({ at, tick: ++tick });
      reopen();
    },

    echo(at) {
      const earlier = asks.filter((ask) => ask.at <= at + 5000);
      if (earlier.length === 0 || earlier.some((ask) => ask.at >= at - 5000)) {
        replies.push({ state: 'automatic', tick: ++tick });
        return;
      }
      const unseen = asks.find((ask) => ask.at > at);
      answer({ by: null, seen: unseen ? unseen.tick - 1 : tick });
    },

    /** The code with which the server should hold this reply, if any. */
    holds(by, seen) {
      if (standing().some((reply) => reply.tick > seen && reply.by !== by))
        return 'answered_meanwhile';
      return owner && owner !== by && ownerTick > seen ? 'taken_meanwhile' : undefined;
    },

    reply(by, seen) {
      const reply = answer({ by, seen });
      if (!owner) [owner, ownerTick] = [by, tick];
      return reply;
    },

    fail(reply) {
      reply.state = 'failed';
      reopen();
    },

    retry(reply) {
      const live = [
        ...asks,
        ...replies.filter(({ state }) => ['sent', 'automatic'].includes(state)),
      ];
      if (live.some((other) => other.tick > reply.tick)) reply.tick = ++tick;
      reply.state = 'sent';
    },

    assign(to) {
      if (to !== owner) [owner, ownerTick] = [to, ++tick];
    },

    read(by, seen) {
      if (!owner || owner === by) readTick = Math.max(readTick, seen);
    },

    /** Tells whether the server should agree. */
    shelve(to, seen) {
      if (to === shelf || (to === 'closed' && shelf === 'spam')) return true;
      if (['closed', 'snoozed'].includes(to) && asks.some((ask) => ask.tick > seen)) return false;
      shelf = to;
      return true;
    },

    row() {
      const answered = Math.max(0, ...standing().map(({ seen }) => seen));
      const times = asks.filter((ask) => ask.tick > answered).map(({ at }) => at);
      const waits = ['open', 'pending'].includes(shelf) && times.length > 0;
      return {
        shelf,
        assigneeId: owner,
        unreadCount: shelf === 'spam' ? 0 : asks.filter((ask) => ask.tick > readTick).length,
        waitingSince: waits ? new Date(Math.min(...times)).toISOString() : null,
        notSentCount: replies.filter(({ state }) => state === 'failed').length,
      };
    },
  };
}
