import { run } from './tasks.js';

/** Exports a web build into mobile/dist. */
export const exportWeb = (env) =>
  run('npx expo export --platform web --output-dir dist', {
    folder: 'mobile',
    // With live bindings, a default import runs at once instead of at its first use.
    env: { EXPO_UNSTABLE_LIVE_BINDINGS: 'false', ...env },
    // To standard error, since `npm pack` prints the tarball's name on standard output.
    stdio: ['ignore', 2, 2],
  });
