/**
 * All but the Inbox, the likeliest first. On the web this is one file that is fetched after the
 * Inbox shows. With a file for each screen, Expo would load whatever two of them share at the start.
 */
export default {
  ConversationPane: () => require('./conversation/ConversationPane'),
  Conversation: () => require('./conversation/ConversationScreen'),
  Contacts: () => require('./contacts/ContactsScreen'),
  Orders: () => require('./orders/OrdersScreen'),
  Board: () => require('./board/BoardScreen'),
  Settings: () => require('./settings/SettingsScreen'),
  ForYou: () => require('./forYou/ForYouScreen'),
  OpeningHours: () => require('./openingHours/OpeningHoursScreen'),
  Labels: () => require('./labels/LabelsScreen'),
  SavedReplies: () => require('./savedReplies/SavedRepliesScreen'),
  AddCustomer: () => require('./contacts/AddCustomerScreen'),
  EditCustomer: () => require('./contacts/EditCustomerScreen'),
  Customer: () => require('./customer/CustomerScreen'),
  DealEditor: () => require('./followUps/DealEditorScreen'),
  TaskEditor: () => require('./followUps/TaskEditorScreen'),
  OrderEditor: () => require('./orders/OrderEditorScreen'),
  Order: () => require('./orders/OrderScreen'),
  CorrectOrder: () => require('./orders/CorrectOrderScreen'),
  OrderConfirmation: () => require('./orders/ConfirmationScreen'),
  Reports: () => require('./reports/ReportsScreen'),
  Profile: () => require('./account/ProfileScreen'),
  ChangePassword: () => require('./account/ChangePasswordScreen'),
  TwoStep: () => require('./account/TwoStepScreen'),
  Devices: () => require('./account/DevicesScreen'),
  SignIn: () => require('./signIn/EntryScreen'),
  // Never shown, only run ahead with the rest.
  heavyLibraries: () => require('./heavyLibraries'),
};
