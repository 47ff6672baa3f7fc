import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { accountRoutes } from '../screens/account/routes';
import { contactRoutes } from '../screens/contacts/routes';
import { conversationRoutes } from '../screens/conversation/routes';
import { customerRoutes } from '../screens/customer/routes';
import { followUpRoutes } from '../screens/followUps/routes';
import { forYouRoutes } from '../screens/forYou/routes';
import { labelRoutes } from '../screens/labels/routes';
import { openingHoursRoutes } from '../screens/openingHours/routes';
import { orderRoutes } from '../screens/orders/routes';
import { reportRoutes } from '../screens/reports/routes';
import { savedReplyRoutes } from '../screens/savedReplies/routes';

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
  ...conversationRoutes,
  ...forYouRoutes,
  ...openingHoursRoutes,
  ...labelRoutes,
  ...savedReplyRoutes,
  ...contactRoutes,
  ...customerRoutes,
  ...followUpRoutes,
  ...orderRoutes,
  ...reportRoutes,
  ...accountRoutes,
];

export const loadEntry = () => require('../screens/signIn/EntryScreen');
