import marks from '../theme/channelMarks.json';
import { channelColors, colors } from '../theme/tokens';
import { Circle, Path, Svg } from './svg';

export default function ChannelMark({ channel, size = 20 }) {
  // TikTok's black needs an edge on our page.
  const edge = channel === 'tiktok' ? colors.muted : channelColors[channel];
  return (
    <Svg width={size} height={size} viewBox="-7 -7 38 38" aria-hidden>
      <Circle cx={12} cy={12} r={18} fill={channelColors[channel]} stroke={edge} strokeWidth={2} />
      <Path d={marks[channel]} fill={colors.text} />
    </Svg>
  );
}
