const channel = new BroadcastChannel('sign-in');

/** Tabs share one sign-in, so each tells the others when it begins or ends. */
export const tellOtherTabs = (news) => channel.postMessage(news);

export function onSignInNews(listener) {
  const onMessage = ({ data }) => listener(data);
  channel.addEventListener('message', onMessage);
  return () => channel.removeEventListener('message', onMessage);
}
