import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import Avatar from '../../src/components/Avatar';
import Card from '../../src/components/Card';
import Row from '../../src/components/Row';
import SearchBox from '../../src/components/SearchBox';
import InlineError from '../../src/components/shared/InlineError';
import { useDebouncedValue } from '../../src/hooks/useDebouncedValue';
import { fullDate } from '../../src/i18n/dates';
import { useTexts } from '../../src/i18n/texts';
import { sourceName } from '../../src/screens/contacts/sourceName';
import { space } from '../../src/theme/tokens';
import { useFoundCustomersQuery } from '../endpoints';
import { layout } from '../parts/layout';
import EraseSheet from './EraseSheet';

export default function Erasing() {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState(null);
  const q = useDebouncedValue(typed.trim());
  const { currentData, error, refetch } = useFoundCustomersQuery(q, { skip: !q });
  const found = q ? currentData?.items : undefined;
  const describe = ({ phoneE164, source, createdAt }) =>
    [phoneE164, sourceName(t, source), fullDate(createdAt)].filter(Boolean).join(' · ');

  return (
    <Card title={t('erasing.title')}>
      <View style={layout.padded}>
        <AppText variant="small" color="soft">
          {t('erasing.about')}
        </AppText>
      </View>
      <SearchBox label={t('erasing.search')} value={typed} onChange={setTyped} />
      <View style={styles.notes}>
        <InlineError error={error} onRetry={refetch} />
        {found?.length === 0 ? <AppText color="muted">{t('common.noResults')}</AppText> : null}
      </View>
      {found?.map((customer) => (
        <Row
          key={customer.id}
          opens
          leading={<Avatar name={customer.name} size={36} />}
          label={customer.name}
          detail={describe(customer)}
          onPress={() => setChosen(customer)}
        />
      ))}
      {chosen ? (
        <EraseSheet customer={chosen} detail={describe(chosen)} onClose={() => setChosen(null)} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
