import { colors } from '../theme/tokens';

/** A Lucide drawing in our stroke. `color` is a key of `colors`, or a value from `tones`. */
export default function Icon({ of: Drawing, size = 22, color = 'soft' }) {
  return <Drawing size={size} color={colors[color] ?? color} strokeWidth={2.2} aria-hidden />;
}
