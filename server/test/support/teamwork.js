export const patchChat = (agent, chat, changes) =>
  agent.patch(`/conversations/${chat.id}`, changes);

/** A chat's history lines, each with who did it as `by`. */
export const historyOf = async (agent, chat) =>
  (await agent.messages(chat.id))
    .filter(({ kind }) => kind === 'activity')
    .map(({ content, sentBy }) => ({ ...content, by: sentBy }));

export const put = (agent, path, body) => agent.call('PUT', path, body);

/** The agents whom the database holds to be connected, in order of id. */
export const connectedIds = async ({ server, organization }) =>
  (await server.context.store.read(organization.id).connections.agentIds()).sort();

/** Who a socket was last told is in which chat. */
export const presenceOn = (socket) => socket.all('presence').at(-1)?.items;
