import { useState } from 'react';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/FormScreen';
import Header from '../../components/Header';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import Row from '../../components/Row';
import SkeletonRows from '../../components/SkeletonRows';
import { useMay } from '../../hooks/useMay';
import { useTexts } from '../../i18n/texts';
import EntrySheet from './EntrySheet';

/** A list that leads keep. `texts` names its strings, and `rowOf(entry)` gives a `Row`'s props. */
export default function SharedListScreen({ query, icon, blank, ...list }) {
  const { t } = useTexts();
  const { texts, rowOf } = list;
  const { data: entries, error, isLoading, refetch } = query;
  const isLead = useMay(mayManageInbox);
  const [edited, setEdited] = useState(null);

  return (
    <FormScreen
      header={<Header back title={t(`${texts}.title`)} />}
      footer={isLead && <OnlineButton label={t(`${texts}.add`)} onPress={() => setEdited(blank)} />}
    >
      <InlineError error={error} isAlone={!entries} onRetry={refetch} />
      {isLoading ? <SkeletonRows count={3} /> : null}
      {entries?.length === 0 ? (
        <EmptyState icon={icon} title={t(`${texts}.empty`)} hint={t(`${texts}.emptyHint`)} />
      ) : null}
      {entries?.length > 0 ? (
        <Card>
          {entries.map((entry) => (
            <Row
              key={entry.id}
              {...rowOf(entry)}
              {...(isLead && { opens: true, onPress: () => setEdited(entry) })}
            />
          ))}
        </Card>
      ) : null}
      {edited ? <EntrySheet {...list} entry={edited} onClose={() => setEdited(null)} /> : null}
    </FormScreen>
  );
}
