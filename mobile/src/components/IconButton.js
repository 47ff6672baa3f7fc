import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, color, size, style, ...props }) {
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon of={icon} color={color} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
