export const timings = {
  /** The wait after a first failure. It doubles up to `longestWaitMs`. */
  firstWaitMs: 500,
  longestWaitMs: 10_000,
  /** How long a socket may be silent before it is ready. */
  connectMs: 10_000,
  /** How long a frame may go unanswered. */
  answerMs: 5000,
  /** The least time between two refetches of one kind of record. */
  refetchMs: 400,
  /** The least time between two writes of the cache. */
  cacheMs: 1000,
  /** How long fetching chats ahead gives way to what is on screen. */
  fetchAheadMs: 3000,
};
