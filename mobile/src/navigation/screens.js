import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import BoardScreen from '../screens/board/BoardScreen';
import ContactsScreen from '../screens/contacts/ContactsScreen';
import ConversationScreen from '../screens/conversation/ConversationScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import OrdersScreen from '../screens/orders/OrdersScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import LabelsScreen from '../screens/teamwork/LabelsScreen';
import SavedRepliesScreen from '../screens/teamwork/SavedRepliesScreen';
import { accountScreens } from './accountScreens';
import { recordScreens } from './recordScreens';

export const tabScreens = [
  { name: 'Inbox', path: 'inbox', component: InboxScreen, icon: Inbox },
  { name: 'Contacts', path: 'contacts', component: ContactsScreen, icon: Users },
  { name: 'Orders', path: 'orders', component: OrdersScreen, icon: ClipboardList },
  { name: 'Board', path: 'board', component: BoardScreen, icon: Trophy },
  { name: 'Settings', path: 'settings', component: SettingsScreen, icon: Settings },
];

/** Screens that open over the tabs. Each `path` is its address under /app/. */
export const pushedScreens = [
  { name: 'Conversation', path: 'conversations/:conversationId', component: ConversationScreen },
  { name: 'Labels', path: 'labels', component: LabelsScreen },
  { name: 'SavedReplies', path: 'saved-replies', component: SavedRepliesScreen },
  ...recordScreens,
  ...accountScreens,
];
