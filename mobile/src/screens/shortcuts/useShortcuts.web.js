import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { tinykeys } from 'tinykeys';
import { selectUsesSingleKeys } from '../../redux/shortcuts';
import { shortcutKeys } from './keys';

export const hasShortcuts = true;

const isTextBox = (element) => element.matches?.('input, textarea');

/** Binds `handlers`, named as in `shortcutKeys`, while their screen is in front and under no sheet. */
export function useShortcuts(handlers) {
  // Asked at each key, so that a screen is not redrawn for being covered.
  const { isFocused } = useNavigation();
  const store = useStore();
  const names = Object.keys(handlers).join();

  const press = useEffectEvent((name, event) => {
    if (!handlers[name] || event.isComposing) return;
    if (!isFocused() || document.querySelector('[role=dialog]')) return;
    // The box may have a use for Escape too, such as closing its suggestions.
    if (name === 'leaveField') return isTextBox(event.target) && handlers[name](event);
    const isSingleKey = !(event.altKey || event.ctrlKey || event.metaKey);
    if (isSingleKey && (!selectUsesSingleKeys(store.getState()) || isTextBox(event.target))) return;
    event.preventDefault();
    event.stopPropagation();
    // A key held down must not close one chat after another.
    if (!event.repeat || name === 'next' || name === 'previous') handlers[name](event);
  });

  useEffect(() => {
    const bindings = names
      .split(',')
      .flatMap((name) =>
        Object.keys(shortcutKeys[name]).map((keys) => [keys, (event) => press(name, event)]),
      );
    // React Native's text boxes keep their keys from bubbling.
    return tinykeys(window, Object.fromEntries(bindings), { capture: true });
  }, [names]);
}
