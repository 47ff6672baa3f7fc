export const patchChat = (agent, chat, changes) =>
  agent.patch(`/conversations/${chat.id}`, changes);

/** A chat's history lines, each with who did it as `by`. */
export const historyOf = async (agent, chat) =>
  (await agent.messages(chat.id))
    .filter(({ kind }) => kind === 'activity')
    .map(({ content, sentBy }) => ({ ...content, by: sentBy }));
