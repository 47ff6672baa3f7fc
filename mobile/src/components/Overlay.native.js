import { createContext, use, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useIsScreenInFront } from '../hooks/useIsScreenInFront';
import { colors } from '../theme/tokens';

// Without these an iPhone's modal stays upright.
const ORIENTATIONS = ['portrait', 'landscape'];

const LayersContext = createContext(null);

/** Hides its children from screen readers while a layer lies over them. */
const Covered = ({ isCovered, style, children }) => (
  <View aria-hidden={isCovered} collapsable={false} style={[styles.fill, style]}>
    {children}
  </View>
);

function Layer({ transparent, onRequestClose, children }) {
  const { layers, setLayers } = use(LayersContext);
  const [id] = useState(Symbol);
  const close = useEffectEvent(() => onRequestClose?.());

  useLayoutEffect(() => {
    // A new window would have taken the focus from a field beneath it.
    Keyboard.dismiss();
    setLayers((others) => [...others, { id, close: () => close() }]);
    return () => setLayers((all) => all.filter((layer) => layer.id !== id));
  }, [id, setLayers]);

  const isCovered = layers.slice(0, -1).some((layer) => layer.id === id);
  return (
    <Portal>
      <Covered isCovered={isCovered} style={!transparent && styles.opaque}>
        {children}
      </Covered>
    </Portal>
  );
}

function Window({ onRequestClose, children, ...modal }) {
  const [layers, setLayers] = useState([]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      {...modal}
      onRequestClose={layers.at(-1)?.close ?? onRequestClose}
    >
      <LayersContext value={{ layers, setLayers }}>
        <Portal.Host>
          <Covered isCovered={layers.length > 0}>{children}</Covered>
        </Portal.Host>
      </LayersContext>
    </Modal>
  );
}

/**
 * A layer over the whole app, shown while it is rendered and its screen is in front. Props are `Modal`'s.
 *
 * One inside another is drawn in the outer one's window, and sees only the contexts above that. An
 * iPhone that loses a modal together with the one it presents keeps an empty one over the app.
 */
export default function Overlay(props) {
  if (!useIsScreenInFront(props.onRequestClose)) return null;
  return use(LayersContext) ? <Layer {...props} /> : <Window {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, opaque: { backgroundColor: colors.page } });
