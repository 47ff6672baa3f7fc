/** The screens about a customer, which can open beside a chat or a table. */
export const paneScreens = [
  'Customer',
  'AddCustomer',
  'EditCustomer',
  'DealEditor',
  'TaskEditor',
  'OrderEditor',
  'Order',
  'CorrectOrder',
  'OrderConfirmation',
];
