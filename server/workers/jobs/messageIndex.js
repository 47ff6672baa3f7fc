import { indexMessages } from '../../services/messages/search.js';
import { drainInBackground } from '../background.js';

export default function messageIndex(context) {
  return drainInBackground(context, { name: 'indexing messages', everyMs: 2000 }, indexMessages);
}
