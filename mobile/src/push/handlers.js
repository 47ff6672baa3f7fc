/** The gateway's three subscriptions. `tell` resolves once every handler has finished. */
export function createHandlers() {
  const handlers = { receive: new Set(), open: new Set(), reply: new Set() };
  const on = (name) => (handler) => {
    handlers[name].add(handler);
    return () => handlers[name].delete(handler);
  };

  return {
    onReceive: on('receive'),
    onOpen: on('open'),
    onReply: on('reply'),
    tell: (name, ...values) => Promise.all([...handlers[name]].map((handle) => handle(...values))),
  };
}
