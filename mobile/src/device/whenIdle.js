// Safari has no idle callback.
export const whenIdle = () => new Promise(window.requestIdleCallback ?? setTimeout);
