import { useIsWide } from '../../hooks/useIsWide';
import { useTabBarRoom } from '../../hooks/useTabBarRoom';

/**
 * Styles for panes that a typed form keeps open in a window too narrow for them. What is `aside`
 * gives way to the form, and `room` keeps its Save clear of the tab bar.
 */
export function useSqueeze(hasPanes) {
  const paddingBottom = useTabBarRoom();
  const isSqueezed = !useIsWide() && hasPanes;
  return isSqueezed ? { aside: { display: 'none' }, room: { paddingBottom } } : {};
}
