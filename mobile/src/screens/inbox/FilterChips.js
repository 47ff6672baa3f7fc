import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { channelLimits } from '../../../../rules/channels.js';
import { views } from '../../../../rules/conversations.js';
import { ChipBar, ChipChoice } from '../../components/Chips';
import MenuChip from '../../components/MenuChip';
import Pair from '../../components/Pair';
import { useAgent } from '../../hooks/useAgent';
import { useLabels } from '../../hooks/useLabels';
import { useTexts } from '../../i18n/texts';
import { filtersChanged, FIRST_FILTERS } from '../../redux/inboxFilters';
import { space } from '../../theme/tokens';
import NeedsChips from './NeedsChips';
import { useInboxCounts } from './useInboxCounts';

/** Mine, Unassigned and All with their counts, each other filter that is on, and what needs the team. */
export default function FilterChips({ filters, isCounted }) {
  const { t, i18n } = useTexts();
  const dispatch = useDispatch();
  const { view, needs, channel, labelId, assigneeId, sort } = filters;
  const known = useInboxCounts(filters);
  const counts = isCounted ? known : undefined;
  const countOf = (value) => counts?.[value].toLocaleString(i18n.language);
  const options = views.map((value) => ({
    value,
    label: [t(`inbox.views.${value}`), countOf(value)].filter(Boolean).join(' '),
  }));
  const applied = Object.entries({
    sort: sort !== FIRST_FILTERS.sort && t(`filters.sorts.${sort}`),
    channel: channelLimits[channel]?.label,
    labelId: useLabels([labelId])[0]?.name,
    assigneeId: useAgent(assigneeId)?.displayName,
  }).filter(([, label]) => label);

  return (
    <Pair>
      <>
        <ChipBar>
          <ChipChoice
            label={t('filters.view')}
            options={options}
            value={view}
            onChange={(next) => dispatch(filtersChanged({ view: next }))}
          />
        </ChipBar>
        <View style={styles.applied}>
          {applied.map(([name, label]) => (
            <MenuChip
              key={name}
              aria-label={t('filters.remove', { name: label })}
              label={label}
              tone="cyan"
              ending={X}
              onPress={() => dispatch(filtersChanged({ [name]: FIRST_FILTERS[name] }))}
            />
          ))}
        </View>
      </>
      <NeedsChips chosen={needs} counts={counts?.needs} />
    </Pair>
  );
}

const styles = StyleSheet.create({
  applied: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
});
