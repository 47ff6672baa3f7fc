import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

const ICONS = { check: Check, close: X };

/** Stands in for Paper's icon font; metro.config.js points Paper here. */
export default function PaperIcon({ name, color, size }) {
  const Drawing = ICONS[name];
  return Drawing ? <Drawing color={color} size={size} /> : null;
}
