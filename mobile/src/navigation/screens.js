import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

export const tabScreens = [
  { name: 'Inbox', path: 'inbox', icon: Inbox },
  { name: 'Contacts', path: 'contacts', icon: Users },
  { name: 'Orders', path: 'orders', icon: ClipboardList },
  { name: 'Board', path: 'board', icon: Trophy },
  { name: 'Settings', path: 'settings', icon: Settings },
];

/**
 * Screens that open over the tabs. Each `path` is its address under /app/, and its code is listed
 * under its `name` in `screens/laterScreens.js`.
 */
export const pushedScreens = [
  { name: 'Conversation', path: 'conversations/:conversationId' },
  { name: 'ForYou', path: 'for-you' },
  { name: 'OpeningHours', path: 'opening-hours' },
  { name: 'Labels', path: 'labels' },
  { name: 'SavedReplies', path: 'saved-replies' },
  { name: 'AddCustomer', path: 'customers/new' },
  { name: 'EditCustomer', path: 'customers/:customerId/edit' },
  { name: 'Customer', path: 'customers/:customerId' },
  { name: 'DealEditor', path: 'customers/:customerId/deal' },
  { name: 'TaskEditor', path: 'customers/:customerId/task' },
  { name: 'OrderEditor', path: 'customers/:customerId/order' },
  { name: 'Order', path: 'orders/:orderId' },
  { name: 'CorrectOrder', path: 'orders/:orderId/recipient' },
  { name: 'OrderConfirmation', path: 'order-confirmation' },
  { name: 'Reports', path: 'reports' },
  { name: 'Profile', path: 'settings/profile' },
  { name: 'ChangePassword', path: 'settings/password' },
  { name: 'TwoStep', path: 'settings/two-step' },
  { name: 'Devices', path: 'settings/devices' },
];
