import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import { colors, radius, sizes, space } from '../theme/tokens';
import { tabScreens } from './screens';

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View style={styles.floor}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabScreens.map(({ name, icon }, index) => {
          const isCurrent = index === state.index;
          const ink = isCurrent ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon of={icon} size={23} color={ink} />
              <AppText
                variant="tiny"
                face={isCurrent ? 'bold' : undefined}
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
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
  tab: { flex: 1, alignItems: 'center', gap: 2, height: sizes.tabBar },
});
