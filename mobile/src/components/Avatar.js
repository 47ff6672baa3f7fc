import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../device/serverUrl';
import { initialsOf } from '../i18n/initials';
import { colors, radius } from '../theme/tokens';
import AppText from './AppText';
import ChannelMark from './ChannelMark';

/** Initials in a circle, under an agent's `photo` once it loads, with the channel's badge when one is given. */
function Avatar({ name, photo, size = 52, channel, ring }) {
  return (
    <View aria-hidden style={[styles.circle, ring && styles.ring, { width: size, height: size }]}>
      <AppText
        color="accent"
        font="bold"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.35), lineHeight: size * 0.8 }}
      >
        {initialsOf(name, size < 30 ? 1 : 2)}
      </AppText>
      {photo ? (
        <Image source={serverUrl() + photo} recyclingKey={photo} alt="" style={styles.photo} />
      ) : null}
      {channel ? (
        <View style={styles.badge}>
          <ChannelMark channel={channel} size={Math.max(16, size * 0.4)} />
        </View>
      ) : null}
    </View>
  );
}

export default memo(Avatar);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.avatar,
  },
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.full },
  ring: { borderWidth: 2, borderColor: colors.accent },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
});
