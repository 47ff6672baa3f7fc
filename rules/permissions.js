// Who may do what. The button and the server both ask here, and nothing else compares a role.

export const isLead = (agent) => agent.role === 'lead';

/** Labels, saved replies, the Inbox's settings and other people's chats. */
export const mayManageInbox = (agent) => isLead(agent);

/** An agent takes an unassigned chat, and releases or hands off their own. A lead does anything. */
export const mayAssign = (agent, conversation, assigneeId) =>
  mayManageInbox(agent) ||
  conversation.assigneeId === agent.id ||
  (conversation.assigneeId === null && assigneeId === agent.id);

export const maySetAway = (agent, agentId) => agent.id === agentId || mayManageInbox(agent);

export const mayMerge = (agent, customer) => isLead(agent) || customer.phoneE164 === null;

export const mayCancelOrder = (agent, order) => isLead(agent) || order.createdBy === agent.id;

export const mayReadReports = (agent) => isLead(agent);

/** The console. The right is apart from the role, and counts only with two-step turned on. */
export const mayAdminister = (agent) => Boolean(agent.isAdmin);

/** The courier's sheet and packing slips, which hold every customer's address. */
export const mayExportOrders = (agent) => isLead(agent);
