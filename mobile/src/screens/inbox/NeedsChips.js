import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { needsFilters } from '../../../../rules/conversations.js';
import AppText from '../../components/AppText';
import Tappable from '../../components/Tappable';
import { useTexts } from '../../i18n/texts';
import { filtersChanged } from '../../redux/inboxFilters';
import { colors, space } from '../../theme/tokens';

const ALARMING = ['late', 'notSent'];

/** One tap narrows the list to what needs the team, and a second takes that off. */
export default function NeedsChips({ chosen, counts }) {
  const { t, i18n } = useTexts();
  const dispatch = useDispatch();
  // A shop with no time to answer has no use for Late.
  const shown = needsFilters.filter((name) => name !== 'late' || name === chosen || counts?.late);

  return (
    <View role="group" aria-label={t('needs.title')} style={styles.bar}>
      {shown.map((name) => {
        const count = counts?.[name];
        const isChosen = name === chosen;
        const color = ALARMING.includes(name) ? 'danger' : 'text';
        return (
          <Tappable
            key={name}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={[t(`needs.names.${name}`), count].join(' ').trim()}
            onPress={() => dispatch(filtersChanged({ needs: isChosen ? undefined : name }))}
            style={[styles.filter, isChosen && styles.chosen]}
          >
            <AppText variant="label" font="bold" color={count ? color : 'muted'}>
              {count?.toLocaleString(i18n.language) ?? '·'}
            </AppText>
            <AppText variant="tiny" color={isChosen ? 'accent' : 'muted'} centered>
              {t(`needs.names.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  filter: { flex: 1, alignItems: 'center', borderBottomWidth: 2, borderBottomColor: 'transparent' },
  chosen: { borderBottomColor: colors.accent, backgroundColor: colors.wash },
});
