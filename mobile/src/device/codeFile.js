import { watched } from './watched';

const RETRY_MS = 3000;

/**
 * Code that the web build keeps in a file of its own, watched as `{code, hasFailed}`. `load` ends
 * with its first try, and after a failure goes on trying.
 */
export function codeFile(importIt) {
  const state = watched({});
  let firstTry;

  async function attempt() {
    try {
      state.set({ code: await importIt() });
    } catch {
      state.set({ hasFailed: true });
      setTimeout(attempt, RETRY_MS);
    }
  }

  return { ...state, load: () => (firstTry ??= attempt()) };
}
