import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { matchesSearch, searchTerms } from '../../../../rules/search.js';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import SearchBox from '../../components/SearchBox';
import { besideScrollbar, TABLE_ROW_HEIGHT } from '../../components/Table';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsDesk } from '../../hooks/useIsWide';
import { useTabBarRoom } from '../../hooks/useTabBarRoom';
import { useTexts } from '../../i18n/texts';
import { narrowedList } from '../../redux/cachedLists';
import { useCustomersInfiniteQuery } from '../../redux/endpoints/customers';
import { selectOrganization } from '../../redux/session';
import { sizes, space } from '../../theme/tokens';
import ContactRow from './ContactRow';
import { ContactsTableHead, ContactsTableRow } from './ContactsTable';

const CARD_HEIGHT = 80;

const renderRow = ({ item }) => <ContactRow customer={item} />;
const renderTableRow = ({ item }) => <ContactsTableRow customer={item} />;

export default function CustomerList() {
  const navigation = useNavigation();
  const { t } = useTexts();
  const bottom = useTabBarRoom();
  const isDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const country = useSelector(selectOrganization)?.country;
  const terms = searchTerms(search, country);
  const list = narrowedList(
    useCustomersInfiniteQuery({ q: useDebouncedValue(search.trim()) || undefined }),
    useCustomersInfiniteQuery({}),
    (customer) => terms.length === 0 || matchesSearch(customer, terms, country),
  );
  const isNotFound = terms.length > 0 && list.data.length === 0;

  return (
    <>
      <SearchBox label={t('contacts.search')} value={search} onChange={setSearch} />
      {isDesk ? <ContactsTableHead /> : null}
      <PagedList
        // Another search starts at the top.
        key={search.trim()}
        {...list}
        style={isDesk ? besideScrollbar : undefined}
        rowHeight={isDesk ? TABLE_ROW_HEIGHT : CARD_HEIGHT}
        renderItem={isDesk ? renderTableRow : renderRow}
        contentContainerStyle={{
          paddingTop: space.xs,
          paddingBottom: bottom + sizes.field + space.md,
        }}
        empty={
          <EmptyState icon={Users} title={t(search ? 'common.noResults' : 'contacts.empty')} />
        }
      />
      <Button
        icon={Plus}
        label={t('contacts.add')}
        onPress={() =>
          navigation.navigate('AddCustomer', isNotFound ? { sought: search.trim() } : undefined)
        }
        style={[styles.add, { bottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({ add: { position: 'absolute', right: space.lg } });
