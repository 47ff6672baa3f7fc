import { removeDiscardedMedia } from '../../services/media/files.js';
import { repeat } from '../repeat.js';

export default function mediaCleanUp(context) {
  const job = repeat(context, { name: 'media clean-up', everyMs: 10 * 60_000 }, () =>
    removeDiscardedMedia(context),
  );
  context.signals.subscribe('media discarded', job.wake);
  return job;
}
