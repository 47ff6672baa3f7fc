import { useNavigation } from '@react-navigation/native';
import Avatar from '../../components/Avatar';
import ListCard from '../../components/ListCard';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';
import { sourceName } from './sourceName';

export default function ContactRow({ customer }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const facts = [customer.phoneE164 ?? t('customer.noPhone'), sourceName(t, customer.source)];

  return (
    <ListCard>
      <Row
        opens
        aria-label={[customer.name, ...facts].join(', ')}
        leading={<Avatar name={customer.name} size={46} ring />}
        label={customer.name}
        detail={facts.join(' · ')}
        onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      />
    </ListCard>
  );
}
