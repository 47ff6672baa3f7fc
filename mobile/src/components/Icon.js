import { memo } from 'react';
import { colors } from '../theme/tokens';

// A browser would squeeze a drawing beside a long text.
const RIGID = { flexShrink: 0 };

/** A Lucide drawing in our stroke. `color` is a key of `colors`, or a value from `tones`. */
function Icon({ of: Drawing, size = 22, color = 'soft' }) {
  return (
    <Drawing
      size={size}
      color={colors[color] ?? color}
      strokeWidth={2.2}
      style={RIGID}
      aria-hidden
    />
  );
}

export default memo(Icon);
