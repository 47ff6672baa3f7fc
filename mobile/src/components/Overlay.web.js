import { Modal } from 'react-native';
import { useIsScreenInFront } from '../hooks/useIsScreenInFront';

/** `Modal` makes only the top layer a dialog, and leaves the rest modal and labelled with no role. */
function keepRole(layer) {
  if (!layer) return;
  function follow() {
    if (!layer.hasAttribute('role')) layer.setAttribute('role', 'group');
    layer.ariaModal = layer.getAttribute('role') === 'dialog' ? 'true' : null;
  }
  follow();
  new MutationObserver(follow).observe(layer, { attributeFilter: ['role'] });
}

/** A layer over the whole app, shown while it is rendered and its screen is in front. Props are `Modal`'s. */
export default function Overlay(props) {
  if (!useIsScreenInFront(props.onRequestClose)) return null;
  return <Modal ref={keepRole} animationType="fade" {...props} />;
}
