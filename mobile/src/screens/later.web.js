import { useEffect, useSyncExternalStore } from 'react';
import { codeFile } from '../device/codeFile';
import { whenIdle } from '../device/whenIdle';
import { useHasPainted } from '../hooks/useHasPainted';
import { vietnamese } from '../i18n/vietnamese';
import NotLoaded from './webApp/NotLoaded';

const screens = codeFile(() => import('./laterScreens'));
const components = {};

const standIn = (name) =>
  function Later(props) {
    const { code, hasFailed } = useSyncExternalStore(screens.subscribe, screens.get);
    useEffect(() => void screens.load(), []);
    if (!code) return <NotLoaded hasFailed={hasFailed} />;
    const Shown = code.default[name]().default;
    return <Shown {...props} />;
  };

/** The component of that name in `laterScreens`, which waits for its code if it must. */
export const later = (name) => (components[name] ??= standIn(name));

async function loadAhead() {
  await Promise.all([screens.load(), vietnamese.load()]);
  for (const load of Object.values(screens.get().code?.default ?? {})) {
    await whenIdle();
    load();
  }
}

/**
 * Fetches the rest of the app as soon as the first screen shows, since the network or this release
 * may be gone by the time that it is wanted. Idle moments then run each screen's code.
 */
export function useLoadAhead() {
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (hasPainted) loadAhead();
  }, [hasPainted]);
}
