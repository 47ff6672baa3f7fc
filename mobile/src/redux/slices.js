import { connectionSlice } from './connection';
import { conversationsSlice } from './conversations';
import { draftsSlice } from './drafts';
import { inboxFiltersSlice } from './inboxFilters';
import { messagesSlice } from './messages';
import { presenceSlice } from './presence';
import { sendQueueSlice, withFileAddress } from './sendQueue';
import { cacheWiped, sessionSlice, writingWiped } from './session';
import { toastSlice } from './toast';

/**
 * Every slice, with the action that it is `wipedBy` and how it outlasts a restart: `stored` whole
 * under its own key, or with a key for each entry of its field `records`.
 */
export const slices = [
  { slice: sessionSlice, stored: true },
  { slice: draftsSlice, records: 'byConversation', wipedBy: writingWiped },
  { slice: sendQueueSlice, records: 'byClientId', revive: withFileAddress, wipedBy: writingWiped },
  { slice: connectionSlice },
  { slice: conversationsSlice, wipedBy: cacheWiped },
  { slice: messagesSlice, wipedBy: cacheWiped },
  { slice: inboxFiltersSlice, stored: true, wipedBy: writingWiped },
  { slice: presenceSlice },
  { slice: toastSlice },
];
