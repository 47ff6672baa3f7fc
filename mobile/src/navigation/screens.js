import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { accountScreens } from './accountScreens';
import { recordScreens } from './recordScreens';

/** A screen's code runs when `load` is first called, so the start pays for the Inbox alone. */
export const tabScreens = [
  {
    name: 'Inbox',
    path: 'inbox',
    load: () => require('../screens/inbox/InboxScreen'),
    icon: Inbox,
  },
  {
    name: 'Contacts',
    path: 'contacts',
    load: () => require('../screens/contacts/ContactsScreen'),
    icon: Users,
  },
  {
    name: 'Orders',
    path: 'orders',
    load: () => require('../screens/orders/OrdersScreen'),
    icon: ClipboardList,
  },
  {
    name: 'Board',
    path: 'board',
    load: () => require('../screens/board/BoardScreen'),
    icon: Trophy,
  },
  {
    name: 'Settings',
    path: 'settings',
    load: () => require('../screens/settings/SettingsScreen'),
    icon: Settings,
  },
];

/** Screens that open over the tabs. Each `path` is its address under /app/. */
export const pushedScreens = [
  {
    name: 'Conversation',
    path: 'conversations/:conversationId',
    load: () => require('../screens/conversation/ConversationScreen'),
  },
  { name: 'Labels', path: 'labels', load: () => require('../screens/teamwork/LabelsScreen') },
  {
    name: 'SavedReplies',
    path: 'saved-replies',
    load: () => require('../screens/teamwork/SavedRepliesScreen'),
  },
  ...recordScreens,
  ...accountScreens,
];

export const loadEntry = () => require('../screens/signIn/EntryScreen');
