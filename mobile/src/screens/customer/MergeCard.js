import Merge from 'lucide-react-native/icons/merge';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { mayMerge } from '../../../../rules/permissions.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import InlineError from '../../components/shared/InlineError';
import Sheet from '../../components/Sheet';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import { selectIsOffline } from '../../redux/connection';
import { useCustomersInfiniteQuery } from '../../redux/endpoints/customers';
import { selectMe } from '../../redux/session';
import { toastShown } from '../../redux/toast';
import { space } from '../../theme/tokens';
import { sourceName } from '../contacts/sourceName';
import MergeQuestion from './MergeQuestion';

/** The chosen record stays, unless only this one has a number. */
const mergeOf = (customer, chosen) =>
  customer.phoneE164 && !chosen.phoneE164
    ? { customer: chosen, survivor: customer }
    : { customer, survivor: chosen };

function MergeSheet({ customer, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const me = useSelector(selectMe);
  const [search, setSearch] = useState('');
  const [merge, setMerge] = useState(null);
  const query = useCustomersInfiniteQuery({ q: useDebouncedValue(search.trim()) || undefined });
  const others = rowsOf(query.data).filter(({ id }) => id !== customer.id);

  function merged() {
    dispatch(toastShown(t('customer.merged')));
    onClose();
  }

  return (
    <Sheet title={t('customer.mergeWith')} onClose={onClose}>
      <SearchBox label={t('contacts.search')} value={search} onChange={setSearch} />
      <InlineError isAlone error={query.error} onRetry={query.refetch} style={styles.note} />
      {others.map((other) => {
        const isAllowed = me && mayMerge(me, mergeOf(customer, other).customer);
        const facts = [
          other.phoneE164 ?? t('customer.noPhone'),
          isAllowed ? sourceName(t, other.source) : t('customer.mergeNeedsLead'),
        ];
        return (
          <Row
            key={other.id}
            label={other.name}
            detail={facts.join(' · ')}
            disabled={!isAllowed}
            onPress={() => setMerge(mergeOf(customer, other))}
          />
        );
      })}
      {others.length === 0 && !query.error ? (
        <AppText color="muted" style={styles.note}>
          {t(query.isFetching ? 'common.loading' : 'common.noResults')}
        </AppText>
      ) : null}
      {merge ? (
        <MergeQuestion
          {...merge}
          title={t('customer.mergeTitle')}
          onMerged={merged}
          onCancel={() => setMerge(null)}
        />
      ) : null}
    </Sheet>
  );
}

function MergeCard({ customer }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <Row
        opens
        icon={Merge}
        label={t('customer.mergeWith')}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <MergeSheet customer={customer} onClose={() => setIsOpen(false)} /> : null}
    </Card>
  );
}

export default memo(MergeCard);

const styles = StyleSheet.create({ note: { margin: space.lg } });
