import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import Row from '../../src/components/Row';
import Tappable from '../../src/components/Tappable';
import { useTexts } from '../../src/i18n/texts';
import { selectOrganization } from '../../src/redux/session';
import { colors, radius, sizes, space } from '../../src/theme/tokens';
import { openInbox } from './appAddress';

/** Down the side of a wide page, and along the bottom of a phone. */
export default function SectionBar({ sections, current, isWide, onChoose }) {
  const { t } = useTexts();
  const organization = useSelector(selectOrganization);

  const tabs = sections.map(({ name, icon }) => {
    const color = name === current ? 'accent' : 'muted';
    return (
      <Tappable
        key={name}
        role="tab"
        aria-selected={name === current}
        onPress={() => onChoose(name)}
        style={isWide ? [styles.line, name === current && styles.chosen] : styles.tab}
      >
        <Icon of={icon} size={22} color={color} />
        <AppText variant={isWide ? 'name' : 'tiny'} color={color} numberOfLines={1}>
          {t(`console.sections.${name}`)}
        </AppText>
      </Tappable>
    );
  });

  if (!isWide) {
    return (
      <View role="tablist" style={styles.bar}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={styles.side}>
      <View style={styles.head}>
        <AppText variant="title">{organization.name}</AppText>
        <AppText variant="small" color="muted">
          {t('console.title')}
        </AppText>
      </View>
      <View role="tablist" style={styles.lines}>
        {tabs}
      </View>
      <Row icon={Inbox} label={t('console.openInbox')} onPress={openInbox} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 2, height: sizes.tabBar },
  side: { width: 256, padding: space.md, backgroundColor: colors.tabBar },
  head: { padding: space.lg },
  lines: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.page },
});
