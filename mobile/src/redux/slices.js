import { connectionSlice } from './connection';
import { conversationsSlice } from './conversations';
import { draftsSlice } from './drafts';
import { inboxFiltersSlice } from './inboxFilters';
import { languageSlice } from './language';
import { messagesSlice } from './messages';
import { orderDraftsSlice } from './orderDrafts';
import { presenceSlice } from './presence';
import { pushDeviceSlice } from './pushDevice';
import { quotingSlice } from './quoting';
import { savedQueriesSlice } from './storage/savedQueries';
import { seenSlice } from './seen';
import { sendQueueSlice, withFileAddress } from './sendQueue';
import { cacheWiped, sessionSlice, unsentCleared } from './session';
import { stagedFilesSlice } from './stagedFiles';
import { shortcutsSlice } from './shortcuts';
import { toastSlice } from './toast';
import { wantedMessageSlice } from './wantedMessage';

/**
 * Every slice, with the action that it is `wipedBy` and how it outlasts a restart: `stored` whole
 * under its own key, or with a key for each entry of its field `records`. What comes from the
 * server is kept by `storage/cache.js`.
 */
export const slices = [
  { slice: sessionSlice, stored: true },
  { slice: draftsSlice, records: 'byConversation', wipedBy: unsentCleared },
  { slice: sendQueueSlice, records: 'byClientId', revive: withFileAddress, wipedBy: unsentCleared },
  { slice: orderDraftsSlice, records: 'byKey', wipedBy: unsentCleared },
  { slice: connectionSlice },
  { slice: conversationsSlice, wipedBy: cacheWiped },
  { slice: messagesSlice, wipedBy: cacheWiped },
  { slice: savedQueriesSlice, wipedBy: cacheWiped },
  { slice: inboxFiltersSlice, stored: true, wipedBy: unsentCleared },
  { slice: quotingSlice, records: 'byConversation', wipedBy: unsentCleared },
  { slice: stagedFilesSlice, wipedBy: unsentCleared },
  { slice: presenceSlice },
  { slice: seenSlice },
  { slice: wantedMessageSlice },
  { slice: languageSlice, stored: true },
  { slice: pushDeviceSlice, stored: true },
  { slice: shortcutsSlice, stored: true },
  { slice: toastSlice },
];
