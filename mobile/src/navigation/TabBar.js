import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../components/AppText';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import { useIsShort } from '../hooks/useIsShort';
import { useTexts } from '../i18n/texts';
import { useInboxCountsQuery } from '../redux/endpoints/conversations';
import { colors, radius, sizes, space } from '../theme/tokens';
import { tabScreens } from './screens';
import { askForTab } from './tabQueries';

const Tab = memo(function Tab({
  name,
  icon,
  params,
  count,
  isCurrent,
  isNamed,
  shape,
  navigation,
}) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const color = isCurrent ? 'accent' : 'muted';

  function open() {
    dispatch(askForTab(name));
    navigation.navigate(name, params);
  }

  return (
    <Tappable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      accessibilityHint={count ? t('inbox.unread', { count }) : undefined}
      aria-selected={isCurrent}
      onPress={open}
      style={[styles.tab, styles[shape]]}
    >
      <Icon of={icon} size={23} color={color} />
      {isNamed ? (
        <AppText
          variant="tiny"
          font={isCurrent ? 'bold' : undefined}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t(`tabs.${name}`)}
        </AppText>
      ) : null}
      {count ? <CountBadge count={count} style={shape !== 'lowTab' && styles.badge} /> : null}
    </Tappable>
  );
});

/** Floats at the bottom of a phone, and is a rail down the side of a wide screen. */
export default function TabBar({ state, navigation, isRail }) {
  const insets = useSafeAreaInsets();
  const barTab = useIsShort() ? 'lowTab' : 'barTab';
  const fitsNamesBeside = useWindowDimensions().width >= 2 * sizes.half;
  const { unread } = useInboxCountsQuery(
    { status: 'active' },
    { selectFromResult: ({ data }) => ({ unread: data?.unread }) },
  );
  const look = isRail
    ? [styles.rail, { paddingTop: insets.top + space.sm, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View style={!isRail && styles.floor}>
      <View role="tablist" style={look}>
        {tabScreens.map(({ name, icon }, index) => (
          <Tab
            key={name}
            {...{ name, icon, navigation }}
            shape={isRail ? 'railTab' : barTab}
            params={state.routes[index].params}
            count={name === 'Inbox' && unread}
            isNamed={barTab === 'barTab' || fitsNamesBeside}
            isCurrent={index === state.index}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floor: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.column,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.tabBar,
  },
  rail: { flex: 1, backgroundColor: colors.tabBar },
  tab: { alignItems: 'center', gap: 2, height: sizes.tabBar },
  barTab: { flex: 1 },
  lowTab: { flexGrow: 1, flexDirection: 'row', gap: space.xs, height: sizes.target },
  railTab: { width: 84, flexShrink: 1 },
  badge: { position: 'absolute', top: 5, left: '50%', marginLeft: 5 },
});
