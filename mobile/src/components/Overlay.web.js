import { Modal } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';
import { useIsScreenInFront } from '../hooks/useIsScreenInFront';

/** `Modal` makes only the top layer a dialog, and leaves the rest modal and labelled with no role. */
function keepRole(layer) {
  function follow() {
    if (!layer.hasAttribute('role')) layer.setAttribute('role', 'group');
    layer.ariaModal = layer.getAttribute('role') === 'dialog' ? 'true' : null;
  }
  follow();
  new MutationObserver(follow).observe(layer, { attributeFilter: ['role'] });
}

/**
 * `Modal`'s own fade would leave Escape and the focus with whatever lies beneath until it has ended,
 * so the layer is shown at once and fades by itself.
 */
function fadeIn(layer) {
  if (!matchMedia('(prefers-reduced-motion: reduce)').matches)
    layer.animate({ opacity: [0, 1] }, { duration: 200, easing: 'ease-out' });
}

function prepare(layer) {
  if (!layer) return;
  keepRole(layer);
  fadeIn(layer);
}

/** A layer over the whole app, shown while it is rendered and its screen is in front. Props are `Modal`'s. */
export default function Overlay(props) {
  const isShown = useIsScreenInFront(props.onRequestClose);
  useBackButton(isShown, props.onRequestClose);
  if (!isShown) return null;
  return <Modal ref={prepare} {...props} />;
}
