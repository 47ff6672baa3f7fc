import { repeat } from '../repeat.js';

/** Rewriting a large file holds the server up, so it is done once for all of an hour's erasures. */
export default (context) =>
  repeat(context, { name: 'scrubbing', everyMs: 3_600_000 }, context.store.finishScrubbing);
