import { sharedList } from '../sharedList.js';

export default function savedReplies(scope) {
  return sharedList(scope, 'savedReplies', ['shortcut', 'text']);
}
