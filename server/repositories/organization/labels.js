import { sharedList } from '../sharedList.js';

export default function labels(scope) {
  return sharedList(scope, 'labels', ['name', 'tone']);
}
