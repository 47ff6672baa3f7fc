import { indexMessages } from '../../services/messages/search.js';
import { repeat } from '../repeat.js';

export default function messageIndex(context) {
  const job = repeat(context, { name: 'indexing messages', everyMs: 2000 }, async () => {
    if (await indexMessages(context)) job.wake();
  });
  return job;
}
