export const conversationRoutes = [
  {
    name: 'Conversation',
    path: 'conversations/:conversationId',
    load: () => require('./ConversationScreen'),
  },
];
