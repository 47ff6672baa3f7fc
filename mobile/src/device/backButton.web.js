// A sheet has no entry in the browser's history. So when one takes a Back, the browser is sent
// forward again, and the navigator hears of neither move.
let handlers = [];
let isUsersBack = false;
let isReturning = false;

// Only the Navigation API tells the user's Back from the navigator's own moves.
window.navigation?.addEventListener('navigate', ({ userInitiated, destination }) => {
  isUsersBack = userInitiated && destination.index === window.navigation.currentEntry.index - 1;
});

function intercept(event) {
  if (!isReturning && !(isUsersBack && handlers.length > 0)) return;
  event.stopImmediatePropagation();
  isReturning = !isReturning;
  if (isReturning) window.history.forward();
  else handlers.at(-1)?.();
}

window.addEventListener('popstate', intercept);

/** Gives the browser's Back to `handle`, unless a later one takes it. Returns the undo. */
export function takeBackButton(handle) {
  handlers = [...handlers, handle];
  return () => {
    handlers = handlers.filter((other) => other !== handle);
  };
}
