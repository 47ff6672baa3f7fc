import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { whenIdle } from '../../device/whenIdle';
import { useHasPainted } from '../../hooks/useHasPainted';

const CHAT = 'Conversation';

const isAmong = (routes, { key }) => routes.some((route) => route.key === key);

/**
 * While `isWanted`, keeps a Conversation screen mounted unseen and without a chat. The next chat
 * takes it over, and so finds its header and composer made. No spare serves two chats.
 */
export function useSpareChat(isWanted) {
  const navigation = useNavigation();
  const isDue = useHasPainted() && isWanted;

  useEffect(() => {
    let isStillDue = isDue;
    whenIdle().then(() => isStillDue && navigation.preload(CHAT, {}));
    return () => void (isStillDue = false);
  }, [isDue, navigation]);
}

/** For the stack's router, which by itself uses a preloaded screen only for the same parameters. */
export const usingSpareChat = (router) => ({
  getStateForAction(state, action, options) {
    const next = router.getStateForAction(state, action, options);
    if (!next) return next;
    const { routes, preloadedRoutes } = state;
    // The browser's Back restores an earlier state, whose spare has become a chat since.
    if (action.type === 'RESET') return { ...next, preloadedRoutes };

    const [spare, top] = [preloadedRoutes[0], next.routes.at(-1)];
    if (!spare || top.name !== CHAT || isAmong(routes, top)) return next;
    return {
      ...next,
      routes: [...next.routes.slice(0, -1), { ...top, key: spare.key }],
      preloadedRoutes: [],
    };
  },
});
