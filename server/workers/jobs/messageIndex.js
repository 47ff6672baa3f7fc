import { indexMessages } from '../../services/messages/search.js';
import { drain } from '../repeat.js';

export default function messageIndex(context) {
  return drain(context, { name: 'indexing messages', everyMs: 2000 }, indexMessages);
}
