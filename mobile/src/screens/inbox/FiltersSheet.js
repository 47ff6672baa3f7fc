import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { channelKinds, channelLimits } from '../../../../rules/channels.js';
import { sorts, statusFilters } from '../../../../rules/conversations.js';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Button from '../../components/Button';
import { ChipChoice } from '../../components/Chips';
import Field from '../../components/Field';
import { ChoiceRow } from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useActiveAgents } from '../../hooks/useActiveAgents';
import { useTexts } from '../../i18n/texts';
import { useLabelsQuery } from '../../redux/endpoints/labels';
import { filtersChanged } from '../../redux/inboxFilters';
import { selectMe } from '../../redux/session';
import { space } from '../../theme/tokens';

export function StatusFilterSheet({ filters, onChosen, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();

  function choose(status) {
    dispatch(filtersChanged({ status }));
    onChosen();
    onClose();
  }

  return (
    <Sheet title={t('filters.status')} onClose={onClose}>
      {[...Object.keys(statusFilters), undefined].map((status) => (
        <ChoiceRow
          key={status ?? 'any'}
          label={t(`inbox.statuses.${status ?? 'any'}`)}
          detail={status === 'active' ? t('filters.activeMeaning') : null}
          chosen={filters.status === status}
          onPress={() => choose(status)}
        />
      ))}
    </Sheet>
  );
}

export default function FiltersSheet({ filters, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const me = useSelector(selectMe);
  const agents = useActiveAgents();
  const { data: labels = [] } = useLabelsQuery();
  const any = { value: undefined, label: t('filters.any') };
  const groups = {
    sort: sorts.map((value) => ({ value, label: t(`filters.sorts.${value}`) })),
    channel: [any, ...channelKinds.map((value) => ({ value, label: channelLimits[value].label }))],
    labelId: [any, ...labels.map(({ id, name }) => ({ value: id, label: name }))],
    assigneeId: mayManageInbox(me)
      ? [any, ...agents.map(({ id, displayName }) => ({ value: id, label: displayName }))]
      : [],
  };

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={<Button compact label={t('labels.done')} onPress={onClose} />}
    >
      {Object.entries(groups)
        .filter(([, options]) => options.length > 1)
        .map(([name, options]) => (
          <Field key={name} label={t(`filters.groups.${name}`)} style={styles.group}>
            <ChipChoice
              wrap
              label={t(`filters.groups.${name}`)}
              options={options}
              value={filters[name]}
              onChange={(value) => dispatch(filtersChanged({ [name]: value }))}
            />
          </Field>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
