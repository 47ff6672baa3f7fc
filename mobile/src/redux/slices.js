import { connectionSlice } from './connection';
import { conversationsSlice } from './conversations';
import { draftsSlice } from './drafts';
import { messagesSlice } from './messages';
import { sendQueueSlice } from './sendQueue';
import { cacheWiped, sessionSlice, writingWiped } from './session';
import { toastSlice } from './toast';

/** Every slice, with whether it is `stored` under its own key and the action that it is `wipedBy`. */
export const slices = [
  { slice: sessionSlice, stored: true },
  { slice: draftsSlice, stored: true, wipedBy: writingWiped },
  { slice: sendQueueSlice, stored: true, wipedBy: writingWiped },
  { slice: connectionSlice, wipedBy: cacheWiped },
  { slice: conversationsSlice, wipedBy: cacheWiped },
  { slice: messagesSlice, wipedBy: cacheWiped },
  { slice: toastSlice },
];
