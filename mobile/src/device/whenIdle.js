// A browser may find no idle moment for as long as it likes, and Safari has no such callback.
export const whenIdle = () =>
  new Promise((resolve) =>
    window.requestIdleCallback
      ? window.requestIdleCallback(resolve, { timeout: 1000 })
      : setTimeout(resolve),
  );
