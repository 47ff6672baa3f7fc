import Loaded from '../../components/Loaded';
import { useCustomerQuery } from '../../redux/endpoints/records';

export default function WithCustomer({ id, ...screen }) {
  return <Loaded {...screen} id={id} query={useCustomerQuery(id)} listedIn="customers" />;
}
