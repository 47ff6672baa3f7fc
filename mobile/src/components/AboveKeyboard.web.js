import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { watched } from '../device/watched';

// Less than this is a toolbar coming or going.
const LOWEST_KEYBOARD = 100;

const isCovered = watched(false);

/**
 * Chrome resizes the page for its keyboard. Safari lays the keyboard over it and slides the header
 * out of sight, so there the page is fitted to what is left. The transform makes sheets follow.
 */
function fitPage() {
  const { height, offsetTop, scale } = window.visualViewport;
  const isZoomed = Math.abs(scale - 1) > 0.01;
  const isOpen = !isZoomed && document.documentElement.clientHeight - height > LOWEST_KEYBOARD;
  Object.assign(document.body.style, {
    height: isOpen ? `${height}px` : '',
    transform: isOpen ? `translateY(${offsetTop + window.scrollY}px)` : '',
  });
  if (isCovered.get() && !isOpen && !isZoomed) window.scrollTo(0, 0);
  isCovered.set(isOpen);
}

/** Fills the rest of the screen, clear of the home bar or, while it is open, the keyboard. */
export default function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  const isTyping = useSyncExternalStore(isCovered.subscribe, isCovered.get);
  return <View style={{ flex: 1, paddingBottom: isTyping ? 0 : bottom }}>{children}</View>;
}

export function KeyboardProvider({ children }) {
  useEffect(() => {
    const following = new AbortController();
    const { signal } = following;
    for (const name of ['resize', 'scroll'])
      window.visualViewport.addEventListener(name, fitPage, { signal });
    window.addEventListener('scroll', fitPage, { signal });
    return () => following.abort();
  }, []);
  return children;
}
