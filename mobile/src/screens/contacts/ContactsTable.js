import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { TableHead, TableRow } from '../../components/Table';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import { useOpenedParams } from '../panes/ListScreen';
import { sourceName } from './sourceName';

const columnsIn = (t) => [
  { title: t('customer.name'), share: 4 },
  { title: t('customer.phone'), width: 140 },
  { title: t('customer.address'), share: 5 },
  { title: t('tables.source'), width: 110 },
];

export function ContactsTableHead() {
  return <TableHead columns={columnsIn(useTexts().t)} />;
}

export function ContactsTableRow({ customer: { id, name, phoneE164, address, source } }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const phone = phoneE164 ?? t('customer.noPhone');
  const who = (
    <View style={styles.who}>
      <Avatar name={name} size={32} />
      <AppText variant="name" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  );

  return (
    <TableRow
      aria-label={[name, phone, sourceName(t, source), address].filter(Boolean).join(', ')}
      columns={columnsIn(t)}
      cells={[who, phone, address ?? '', sourceName(t, source)]}
      isChosen={useOpenedParams().customerId === id}
      onPress={() => navigation.navigate('Customer', { customerId: id })}
    />
  );
}

const styles = StyleSheet.create({
  who: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
