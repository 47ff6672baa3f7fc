import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import ChoiceField from '../../src/components/ChoiceField';
import DateField from '../../src/components/DateField';
import EmptyState from '../../src/components/EmptyState';
import Row from '../../src/components/Row';
import { dateAndTime } from '../../src/i18n/dates';
import { useTexts } from '../../src/i18n/texts';
import { useAuditInfiniteQuery, useTeamQuery } from '../endpoints';
import { layout } from '../parts/layout';
import Loaded from '../parts/Loaded';

const GROUPS = ['', 'sign_in', 'agent', 'two_step', 'channel', 'customer', 'order', 'organization'];

const factsOf = (details) =>
  Object.entries(details)
    .filter(([name, value]) => name !== 'id' && value !== null)
    .map(([name, value]) =>
      typeof value === 'string' ? value : `${name}: ${JSON.stringify(value)}`,
    );

function Entry({ entry: { action, by, createdAt, details } }) {
  const { t } = useTexts();
  const who = by ?? (action.startsWith('sign_in') ? null : t('audit.byServer'));
  return (
    <Row
      label={t(`audit.actions.${action.replaceAll('.', '_')}`, { defaultValue: action })}
      detail={[dateAndTime(createdAt), who && t('audit.by', { who }), ...factsOf(details)]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}

export default function AuditLog() {
  const { t } = useTexts();
  const team = useTeamQuery().data?.items ?? [];
  const { control } = useForm({
    defaultValues: { action: '', agentId: '', since: null, until: null },
  });
  const query = useAuditInfiniteQuery(useWatch({ control }));
  const nameOf = (id) => team.find((agent) => agent.id === id)?.displayName ?? t('audit.anyone');

  return (
    <>
      <ChoiceField
        control={control}
        name="action"
        label={t('audit.what')}
        values={GROUPS}
        labelOf={(group) => t(`audit.groups.${group || 'all'}`)}
      />
      <ChoiceField
        control={control}
        name="agentId"
        label={t('audit.who')}
        values={['', ...team.map(({ id }) => id)]}
        labelOf={nameOf}
      />
      <View style={layout.wrapped}>
        {['since', 'until'].map((name) => (
          <View key={name} style={layout.growing}>
            <DateField optional control={control} name={name} label={t(`audit.${name}`)} />
          </View>
        ))}
      </View>
      <Loaded query={query}>
        {({ pages }) =>
          pages[0].items.length === 0 ? (
            <EmptyState icon={ScrollText} title={t('common.noResults')} />
          ) : (
            <Card>
              {pages.flatMap(({ items }) =>
                items.map((entry) => <Entry key={entry.id} entry={entry} />),
              )}
            </Card>
          )
        }
      </Loaded>
      {query.hasNextPage ? (
        <Button
          kind="plain"
          label={t('audit.older')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      ) : null}
    </>
  );
}
